import { MAX_FOUND_CARDS, MAX_SEARCH_LENGTH, searchCards, type FoundCard } from '@focus/client';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useQuery } from '../../data/use-query';
import { PanelSlice } from '../../ui/panel';
import { Row } from '../../ui/row';
import { ProjectLine } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { READABLE_WIDTH, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** A search field over the cards that it finds. With nothing typed, those are the newest. */
export function CardSearch({
  projectId,
  autoFocus,
  onChoose,
}: {
  projectId?: string;
  autoFocus?: boolean;
  onChoose: (card: FoundCard) => unknown;
}) {
  const [text, setText] = useState('');
  const cards = useQuery(searchCards({ text, projectId }), { keepPrevious: true });

  return (
    <>
      <View style={styles.readable}>
        <TextField
          label="Search cards"
          placeholder="Title, tag or description"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
          autoCorrect={false}
          inputMode="search"
          clearButtonMode="while-editing"
        />
      </View>
      {cards && (
        <FlatList
          data={cards}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.readable}
          ListEmptyComponent={
            <Text color="textMuted">
              {text.trim()
                ? 'No card matches. Try other words.'
                : 'There are no cards yet. Add one on a board.'}
            </Text>
          }
          ListFooterComponent={cards.length === MAX_FOUND_CARDS ? CutShort : undefined}
          renderItem={({ item, index }) => (
            <PanelSlice isFirst={index === 0} isLast={index === cards.length - 1}>
              <Touchable onPress={() => onChoose(item)}>
                <Row
                  title={item.title}
                  subtitle={<ProjectLine color={item.color}>{item.boardName}</ProjectLine>}
                />
              </Touchable>
            </PanelSlice>
          )}
        />
      )}
    </>
  );
}

function CutShort() {
  return (
    <Text variant="meta" color="textMuted" centered style={styles.note}>
      {`These are the first ${MAX_FOUND_CARDS}. Type more to narrow them down.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  note: { paddingTop: space.md },
});
