import { purgeCard, restoreCard, trashedCards, type TrashedCard } from '@focus/client';
import { TRASH_DAYS } from '@focus/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { HStack } from '../../ui/layout';
import { List } from '../../ui/list';
import { PanelSlice } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { space } from '../../ui/tokens';
import { WithBoard, type OpenBoard } from './with-board';

const KEPT_FOR = `Deleted cards stay here for ${TRASH_DAYS} days.`;

export const TrashScreen = () => <WithBoard screen={BoardTrash} />;

function BoardTrash({ board }: OpenBoard) {
  const cards = useQuery(trashedCards(board.id));
  const [purging, setPurging] = useState<TrashedCard>();
  const purge = useAction(async (device, cardId: string) => {
    await purgeCard(device, cardId);
    setPurging(undefined);
  });

  return (
    <Screen title="Trash" scroll={false}>
      {cards?.length === 0 && (
        <EmptyState
          icon={Trash}
          title="The Trash is empty"
          message={KEPT_FOR}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
      {cards && cards.length > 0 && (
        <List
          data={cards}
          keyExtractor={(card) => card.id}
          ListHeaderComponent={
            <Text variant="callout" color="textSecondary" style={styles.note}>
              {KEPT_FOR}
            </Text>
          }
          renderItem={({ item, index }) => (
            <PanelSlice isFirst={index === 0} isLast={index === cards.length - 1}>
              <TrashRow card={item} onPurge={() => setPurging(item)} />
            </PanelSlice>
          )}
        />
      )}
      {purging && (
        <ConfirmSheet
          title="Delete forever?"
          message={`“${purging.title}” and its subtasks cannot be brought back. The time logged on it is kept.`}
          confirmLabel="Delete forever"
          destructive
          onConfirm={() => purge(purging.id)}
          onClose={() => setPurging(undefined)}
        />
      )}
    </Screen>
  );
}

function TrashRow({ card, onPurge }: { card: TrashedCard; onPurge: () => void }) {
  const deletedOn = useFormat().dayAt(card.deletedAt);
  const restore = useAction(async (device) => {
    await restoreCard(device, card.id);
    showToast('Card restored');
  });

  return (
    <Row
      title={card.title}
      subtitle={`Deleted ${deletedOn}`}
      trailing={
        <HStack style={styles.actions}>
          <Button
            label="Restore"
            spokenLabel={`Restore ${card.title}`}
            variant="soft"
            small
            onPress={restore}
          />
          <IconButton
            label={`Delete ${card.title} forever`}
            icon={Trash}
            color="textSecondary"
            onPress={onPurge}
          />
        </HStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.xs, paddingBottom: space.md },
  actions: { marginRight: -space.md },
});
