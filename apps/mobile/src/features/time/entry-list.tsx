import type { ListedEntry, ResultOf, timesheetDays } from '@focus/client';
import { formatDuration, type TimesheetDay, type TimesheetTask } from '@focus/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../data/use-format';
import { useToday } from '../../data/use-now';
import { List } from '../../ui/list';
import { PanelSlice, SectionHeading } from '../../ui/panel';
import { space } from '../../ui/tokens';
import { EntryRow, SessionRow, TaskRow } from './entry-rows';

export const ENTRIES_PER_PAGE = 60;

type Item = { key: string } & (
  | { kind: 'day'; day: TimesheetDay<ListedEntry> }
  | { kind: 'task'; task: TimesheetTask<ListedEntry> }
  | { kind: 'entry' | 'session'; entry: ListedEntry }
);

/** Entries under their days. A task's several sessions of one day fold into one row. */
export function EntryList({
  page,
  onNeedMore,
  header,
  empty,
}: {
  page: ResultOf<typeof timesheetDays> | undefined;
  /** Asks for a page of this many entries. */
  onNeedMore: (count: number) => void;
  header?: ReactElement;
  empty: ReactElement;
}) {
  const format = useFormat();
  const today = useToday();
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  const days = page?.days ?? [];

  const items = days.flatMap((day): Item[] => [
    { kind: 'day', key: day.day, day },
    ...day.tasks.flatMap((task) => itemsOf(task, unfolded[task.key])),
  ]);
  const isRow = (index: number) => (items[index]?.kind ?? 'day') !== 'day';

  function loadMore() {
    const loaded = days.flatMap((day) => day.tasks).flatMap((task) => task.entries);
    if (page?.mayHaveMore) onNeedMore(loaded.length + ENTRIES_PER_PAGE);
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={page && empty}
      onEndReached={loadMore}
      renderItem={({ item, index }) =>
        item.kind === 'day' ? (
          <View style={styles.heading}>
            <SectionHeading
              title={format.dayName(item.day.day, today, 'long')}
              trailing={formatDuration(item.day.totalSec)}
            />
          </View>
        ) : (
          <PanelSlice isFirst={!isRow(index - 1)} isLast={!isRow(index + 1)}>
            {item.kind === 'task' && (
              <TaskRow
                task={item.task}
                isUnfolded={unfolded[item.key] ?? false}
                onPress={() => setUnfolded({ ...unfolded, [item.key]: !unfolded[item.key] })}
              />
            )}
            {item.kind === 'entry' && <EntryRow entry={item.entry} />}
            {item.kind === 'session' && <SessionRow entry={item.entry} />}
          </PanelSlice>
        )
      }
    />
  );
}

function itemsOf(task: TimesheetTask<ListedEntry>, isUnfolded = false): Item[] {
  const [first, second] = task.entries;
  if (!second) return [{ kind: 'entry', key: first.id, entry: first }];

  const sessions = isUnfolded ? task.entries : [];
  return [
    { kind: 'task', key: task.key, task },
    ...sessions.map((entry): Item => ({ kind: 'session', key: entry.id, entry })),
  ];
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.gutter, paddingBottom: space.sm },
});
