import type { ResortWarning } from '@focus/client';
import type { Card } from '@focus/domain';

import { useFormat } from '../../../data/use-format';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { HStack } from '../../../ui/layout';
import { Panel } from '../../../ui/panel';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { priorityOf } from '../priorities';
import { SORT_RULE_LABELS } from '../wording';

/** Shows where a sorted column will put a dropped card. It closes on either answer. */
export function ResortSheet({
  warning: { column, place, preview },
  onConfirm,
  onClose,
}: {
  warning: ResortWarning;
  onConfirm: () => unknown;
  onClose: () => void;
}) {
  const styles = useStyles();
  const format = useFormat();
  const rule = SORT_RULE_LABELS[column.sortRule].toLowerCase();

  function sortedBy({ priority, dueDate }: Card): string {
    const due = dueDate && format.day(dueDate);
    if (column.sortRule === 'dueDate') return due ?? 'No due date';
    return [priorityOf(priority).label, due].filter(Boolean).join(' · ');
  }

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      title={`Move to ${column.name}?`}
      message={`This column sorts by ${rule}; the card will move to position ${place}.`}
      confirmLabel="Move card"
      onConfirm={confirm}
      onClose={onClose}
    >
      <Panel>
        {preview.map((row) => {
          const isDropped = row.place === place;
          const look = isDropped ? DROPPED : NEIGHBOUR;
          return (
            <HStack key={row.card.id} gap="md" style={[styles.row, isDropped && styles.dropped]}>
              <Text {...look} tabular>
                {row.place}
              </Text>
              <Text {...look} numberOfLines={1} style={styles.title}>
                {row.card.title}
              </Text>
              <Text {...look} tabular>
                {sortedBy(row.card)}
              </Text>
            </HStack>
          );
        })}
      </Panel>
    </ConfirmSheet>
  );
}

const DROPPED = { variant: 'callout', weight: 'semibold', color: 'accent' } as const;
const NEIGHBOUR = { variant: 'callout', color: 'textSecondary' } as const;

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.gutter, paddingVertical: 10 },
  dropped: { backgroundColor: colors.accentSoft },
  title: { flex: 1 },
}));
