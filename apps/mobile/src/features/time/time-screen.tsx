import { timesheetDays, type TimesheetFilter } from '@focus/client';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useTimeZone } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EntryList, ENTRIES_PER_PAGE } from './entry-list';
import { ExportButton } from './export-button';
import { PeriodPicker, useRangeOf, type Period } from './period-picker';
import { ActiveFilters, FilterSheet, type Filters } from './timesheet-filters';
import { TimesheetSummary } from './timesheet-summary';

const addTime = () => router.push('/entry/new');

export function TimeScreen() {
  const [period, setPeriod] = useState<Period>('thisWeek');
  const [filters, setFilters] = useState<Filters>({});
  const [count, setCount] = useState(ENTRIES_PER_PAGE);
  const [isFiltering, setIsFiltering] = useState(false);

  const filter: TimesheetFilter = {
    ...filters,
    range: useRangeOf(period),
    timeZone: useTimeZone(),
  };
  const page = useQuery(timesheetDays(filter, count), { keepPrevious: true });

  function choosePeriod(chosen: Period) {
    setPeriod(chosen);
    setCount(ENTRIES_PER_PAGE);
  }

  return (
    <Screen
      title="Time"
      largeTitle
      scroll={false}
      headerActions={
        <>
          <ExportButton filter={filter} disabled={!page?.days.length} />
          <IconButton label="Filter" icon={ListFilter} onPress={() => setIsFiltering(true)} />
          <IconButton label="Add time" icon={Plus} onPress={addTime} />
        </>
      }
    >
      <EntryList
        page={page}
        onNeedMore={setCount}
        header={
          <VStack gap="md">
            <PeriodPicker value={period} onChange={choosePeriod} />
            <ActiveFilters value={filters} onChange={setFilters} />
            <TimesheetSummary filter={filter} />
          </VStack>
        }
        empty={
          Object.values(filters).some(Boolean) ? (
            <EmptyState
              icon={ListFilter}
              title="No time matches"
              message="Try other dates, or fewer filters."
              action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
            />
          ) : (
            <EmptyState
              icon={Clock}
              title="No time in this period"
              message="Press play on a card, and your focus shows up here."
              action={{ label: 'Add time by hand', onPress: addTime }}
            />
          )
        }
      />
      {isFiltering && (
        <FilterSheet value={filters} onChange={setFilters} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}
