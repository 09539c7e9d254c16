import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { PanelSlice } from './panel';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { space } from './tokens';
import { Touchable } from './touchable';

const SEARCH_FROM_COUNT = 10;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

/** Picks one of a list, and then closes. A long list can be searched. */
export function ChoiceSheet<Value extends string | number | null>({
  title,
  choices,
  value,
  onChoose,
  onClose,
  footer,
  emptyMessage = 'There is nothing to choose yet.',
}: {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => unknown;
  onClose: () => void;
  footer?: ReactNode;
  emptyMessage?: string;
}) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = choices.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );

  function choose(choice: Choice<Value>) {
    onClose();
    onChoose(choice.value);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={footer} scroll={false}>
      {choices.length >= SEARCH_FROM_COUNT && (
        <View style={styles.padded}>
          <TextField label="Search" value={search} onChangeText={setSearch} autoCorrect={false} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={shown}
        keyExtractor={(choice) => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          <Text color="textMuted">
            {wanted ? 'Nothing matches. Try other words.' : emptyMessage}
          </Text>
        }
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === shown.length - 1}>
            <Touchable
              role="radio"
              aria-checked={item.value === value}
              onPress={() => choose(item)}
            >
              <Row
                title={item.label}
                subtitle={item.detail}
                leading={item.leading}
                trailing={item.value === value && <Icon glyph={Check} color="accent" />}
              />
            </Touchable>
          </PanelSlice>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
