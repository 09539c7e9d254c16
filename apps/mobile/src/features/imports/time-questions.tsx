import type { Day, DayRange, TimePlan } from '@focus/domain';
import CalendarGlyph from 'lucide-react-native/icons/calendar';

import { useFormat } from '../../data/use-format';
import { DaySheet } from '../../ui/day-field';
import { Footnote } from '../../ui/footnote';
import { PickerField, SelectField } from '../../ui/select-field';
import { Shortcuts } from '../../ui/shortcuts';
import type { Answers } from './use-answers';

export function TimeQuestions({ plan, answers }: { plan: TimePlan; answers: Answers }) {
  const { ownIdentity, billedThrough, hasTried, give } = answers;
  const people = plan.people.map(({ identity, name, email }) => {
    return { value: identity, label: name, detail: email || undefined };
  });

  return (
    <>
      {answers.asksBilled && plan.span && (
        <BilledField
          span={plan.span}
          value={billedThrough}
          error={hasTried && billedThrough === undefined ? 'Say what was billed' : undefined}
          onChange={(day) => give({ billedThrough: day })}
        />
      )}
      {answers.asksWho && (
        <SelectField
          label="Your name in the file"
          hint="Everyone else’s time keeps their name"
          error={hasTried && ownIdentity === undefined ? 'Say which of them is you' : undefined}
          choices={[...people, { value: null, label: 'I am not in this file' }]}
          value={ownIdentity}
          onChange={(identity) => give({ ownIdentity: identity })}
        />
      )}
    </>
  );
}

function BilledField({
  span,
  value,
  error,
  onChange,
}: {
  span: DayRange;
  value: Day | null | undefined;
  error: string | undefined;
  onChange: (day: Day | null) => void;
}) {
  const format = useFormat();

  function describe(day: Day | null) {
    if (day === null) return 'None of it';
    return day >= span.to ? 'All of it' : `Up to and including ${format.day(day, 'withYear')}`;
  }

  function renderSheet(close: () => void) {
    const choose = (day: Day | null) => {
      close();
      onChange(day);
    };
    const shortcuts = [null, span.to].map((day) => ({ label: describe(day), value: day }));
    return (
      <DaySheet title="Already billed" value={value ?? span.to} onChoose={onChange} onClose={close}>
        <Shortcuts options={shortcuts} onChoose={choose} />
        <Footnote>Or pick the last day that you billed.</Footnote>
      </DaySheet>
    );
  }

  return (
    <PickerField
      label="Already billed"
      hint="Time that you invoiced elsewhere stays out of Ready to bill"
      error={error}
      icon={CalendarGlyph}
      text={value === undefined ? undefined : describe(value)}
      renderSheet={renderSheet}
    />
  );
}
