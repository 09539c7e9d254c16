import { addCard, columnCards, filteredFields } from '@focus/client';
import { problemWith, Title, type Column } from '@focus/domain';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../../data/use-action';
import { useQuery } from '../../../data/use-query';
import { makeStyles } from '../../../ui/theme';
import { showToast } from '../../../ui/toasts';
import { radius } from '../../../ui/tokens';
import { AddLine } from '../add-line';
import { useBoardContext } from './board-context';
import { CardList } from './card-list';
import { ColumnHeader } from './column-header';

/** How many ids a column reads at first. It reads more as it is scrolled. */
export const FIRST_PAGE = 40;

export const ColumnView = memo(function ColumnView({ column }: { column: Column }) {
  const styles = useColumnStyles();
  const { columns, filter } = useBoardContext();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [addedId, setAddedId] = useState<string>();

  const shownCards = columnCards({ column, columns, filter }, limit);
  const cards = useQuery(shownCards, { keepPrevious: true });
  const isFiltered = filteredFields(filter).length > 0;

  const add = useAction(async (device, title: string) => {
    const id = await addCard(device, { boardId: column.boardId, columnId: column.id, title });

    if ((await device.read(shownCards)).ids.includes(id)) setAddedId(id);
    else showToast(isFiltered ? 'Card added. The filter hides it.' : 'Card added at the end');
  });

  return (
    <View role="group" aria-label={`${column.name} column`} style={styles.well}>
      <ColumnHeader column={column} count={cards?.count} />
      <CardList
        columnId={column.id}
        ids={cards?.ids}
        revealedId={addedId}
        emptyMessage={isFiltered ? 'No card here matches the filter.' : 'No cards yet.'}
        onEndReached={() => cards && cards.count > limit && setLimit(cards.ids.length * 4)}
      />
      <AddLine
        label="Add card"
        fieldLabel="Card title"
        problemWith={(title) => problemWith(Title, title)}
        add={add}
      />
    </View>
  );
});

export const useColumnStyles = makeStyles((colors) => ({
  well: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.well },
}));
