import { billableAmounts, timesheetTotals, type TimesheetFilter } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { HStack, VStack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { ProjectChart } from './project-chart';

export function TimesheetSummary({ filter }: { filter: TimesheetFilter }) {
  const format = useFormat();
  const totals = useQuery(timesheetTotals(filter), { keepPrevious: true });
  const amounts = useQuery(billableAmounts(filter), { keepPrevious: true });
  if (!totals) return null;

  return (
    <Panel padded>
      <VStack gap="xs">
        <HStack spread wrap gap="sm">
          <Text variant="meta" color="textMuted">
            {format.range(filter.range)}
          </Text>
          <Text variant="meta" color="textMuted" tabular>
            Billable {formatDuration(totals.billableSec)}
          </Text>
        </HStack>
        <HStack spread wrap gap="sm">
          <Text role="heading" aria-level={2} variant="amount" tabular>
            {formatDuration(totals.totalSec)}
          </Text>
          <VStack style={styles.amounts}>
            {amounts?.map(({ amount, currency }) => (
              <Text key={currency} variant="headline" tabular>
                {format.money(amount, currency)}
              </Text>
            ))}
          </VStack>
        </HStack>
      </VStack>
      {totals.projects.length > 0 && <ProjectChart projects={totals.projects} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
