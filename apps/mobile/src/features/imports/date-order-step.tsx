import type { DateOrder, OpenDate } from '@focus/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useFormat } from '../../data/use-format';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { StepScreen, type StepFrame } from './step-screen';

export function DateOrderStep({
  frame,
  example,
  onChoose,
}: {
  frame: StepFrame;
  example: OpenDate;
  onChoose: (order: DateOrder) => unknown;
}) {
  const format = useFormat();

  const choice = (order: DateOrder, subtitle: string) => (
    <LinkRow
      title={format.day(example[order], 'withYear')}
      subtitle={subtitle}
      onPress={() => onChoose(order)}
    />
  );

  return (
    <StepScreen
      title="Dates"
      frame={frame}
      footer={
        <RowGroup>
          {choice('dayFirst', 'The day comes first')}
          {choice('monthFirst', 'The month comes first')}
        </RowGroup>
      }
    >
      <EmptyState
        icon={CalendarDays}
        title={`Which day is ${example.date}?`}
        message="The dates in this file can be read in two ways."
      />
    </StepScreen>
  );
}
