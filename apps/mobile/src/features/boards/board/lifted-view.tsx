import { columnCards } from '@focus/client';
import type { Column } from '@focus/domain';
import { View } from 'react-native';

import { useQuery } from '../../../data/use-query';
import { makeStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import type { Lifted } from '../drag/board-geometry';
import { BoardCard } from './board-card';
import { useBoardContext } from './board-context';
import { ColumnHeader } from './column-header';
import { FIRST_PAGE, useColumnStyles } from './column-view';

const CARDS_IN_LIFTED_COLUMN = 10;

/** The copy of a card or column that follows the finger. */
export function LiftedView({ lifted, width }: { lifted: Lifted; width: number }) {
  const styles = useStyles();
  const column = useBoardContext().columns.find(({ id }) => id === lifted.id);

  return (
    <View style={[{ width }, column && styles.column]}>
      {lifted.kind === 'card' && <BoardCard cardId={lifted.id} isLifted />}
      {column && <LiftedColumn column={column} />}
    </View>
  );
}

function LiftedColumn({ column }: { column: Column }) {
  const styles = useColumnStyles();
  const { columns, filter, doneColumnId } = useBoardContext();
  const cards = useQuery(columnCards({ column, columns, filter }, FIRST_PAGE));

  return (
    <View style={styles.well}>
      <ColumnHeader column={column} count={cards?.count} />
      {cards?.ids.slice(0, CARDS_IN_LIFTED_COLUMN).map((id) => (
        <BoardCard key={id} cardId={id} isDone={column.id === doneColumnId} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { flex: 1, borderRadius: radius.card, boxShadow: `0 8px 28px -6px ${colors.scrim}` },
}));
