import type { Column } from '@focus/domain';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { HStack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { SORT_RULE_LABELS } from '../wording';
import { useBoardContext } from './board-context';

export const COLUMN_HEADER_HEIGHT = 46;

export function ColumnHeader({ column, count }: { column: Column; count: number | undefined }) {
  const { isAdmin, doneColumnId, editColumn } = useBoardContext();

  return (
    <HStack style={[styles.header, !isAdmin && styles.withoutButton]}>
      <HStack grow gap="sm">
        {column.id === doneColumnId && <Icon glyph={CircleCheck} color="success" size={16} />}
        <Text role="heading" aria-level={2} weight="semibold" numberOfLines={1}>
          {column.name}
        </Text>
        <Text color="textSecondary" tabular>
          {count}
        </Text>
      </HStack>
      {column.sortRule !== 'manual' && (
        <HStack gap="xs" style={styles.rule}>
          <Icon glyph={ArrowDownWideNarrow} color="textSecondary" size={14} />
          <Text variant="meta" weight="medium" color="textSecondary">
            {SORT_RULE_LABELS[column.sortRule]}
          </Text>
        </HStack>
      )}
      {isAdmin && (
        <IconButton
          label={`Edit or move column ${column.name}`}
          icon={GripVertical}
          color="textSecondary"
          onPress={() => editColumn(column.id)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: COLUMN_HEADER_HEIGHT, paddingLeft: space.gutter },
  withoutButton: { paddingRight: space.gutter },
  rule: { marginLeft: space.sm },
});
