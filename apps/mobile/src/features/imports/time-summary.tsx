import { formatDuration, unbilledSecOf, type Day, type TimePlan } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { Row } from '../../ui/row';
import { SummaryPanel } from './summary-panel';

export function TimeSummary({
  fileName,
  plan: { source, entries, problems, span, totalSec },
  billedThrough,
}: {
  fileName: string;
  plan: TimePlan;
  billedThrough: Day | null | undefined;
}) {
  const format = useFormat();

  return (
    <SummaryPanel
      source={source}
      name={fileName}
      figure={span ? formatDuration(totalSec) : 'No entries'}
      detail={
        span
          ? `${format.count(entries.length, 'entry')} · ${format.range(span)}`
          : 'No row can be used. See why below.'
      }
    >
      {span && billedThrough !== undefined && (
        <Row
          title="Still to bill"
          trailing={formatDuration(unbilledSecOf(entries, billedThrough))}
        />
      )}
      {problems.length > 0 && (
        <Row title="Left out" color="warning" trailing={format.count(problems.length, 'row')} />
      )}
    </SummaryPanel>
  );
}
