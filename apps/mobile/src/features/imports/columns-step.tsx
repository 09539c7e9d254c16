import {
  fitText,
  problemWithColumns,
  type ExportColumns,
  type ExportField,
  type TimePlan,
} from '@focus/domain';
import { useState } from 'react';

import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Footnote } from '../../ui/footnote';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { StepScreen, type StepFrame } from './step-screen';

const SAMPLE_LENGTH = 40;

const FIELD_LABELS: Record<ExportField, string> = {
  date: 'Date',
  duration: 'Hours',
  minutes: 'Minutes',
  startTime: 'Start time',
  endTime: 'End time',
  endDate: 'End date',
  client: 'Client',
  project: 'Project',
  task: 'Task',
  description: 'Description',
  tags: 'Tags',
  person: 'Name',
  lastName: 'Last name',
  email: 'Email',
  billable: 'Billable',
  invoiced: 'Invoiced',
  invoiceNumber: 'Invoice number',
  rate: 'Hourly rate',
  amount: 'Amount',
  currency: 'Currency',
};

const GROUPS: Record<string, ExportField[]> = {
  When: ['date', 'duration', 'minutes', 'startTime', 'endTime', 'endDate'],
  What: ['client', 'project', 'task', 'description', 'tags'],
  Who: ['person', 'lastName', 'email'],
  Billing: ['billable', 'invoiced', 'invoiceNumber', 'rate', 'amount', 'currency'],
};

export function ColumnsStep({
  frame,
  plan,
  onMatched,
}: {
  frame: StepFrame;
  plan: TimePlan;
  onMatched: (columns: ExportColumns) => unknown;
}) {
  const [columns, setColumns] = useState(plan.columns);
  const [choosing, setChoosing] = useState<ExportField>();
  const [hasTried, setHasTried] = useState(false);
  const problem = problemWithColumns(columns);

  const choices = plan.headers.map(({ name, sample }, column) => ({
    value: column,
    label: name || `Column ${column + 1}`,
    detail: fitText(sample, SAMPLE_LENGTH) || undefined,
  }));

  function renderField(field: ExportField) {
    const chosen = choices.find(({ value }) => value === columns[field]);
    return (
      <LinkRow
        key={field}
        title={FIELD_LABELS[field]}
        subtitle={chosen?.detail}
        trailing={chosen?.label}
        onPress={() => setChoosing(field)}
      />
    );
  }

  return (
    <StepScreen
      title="Match columns"
      frame={hasTried && problem ? { ...frame, failure: problem } : frame}
      footer={
        <Button
          label="Continue"
          onPress={() => (problem ? setHasTried(true) : onMatched(columns))}
        />
      }
    >
      <Footnote>
        Say which column holds what. Each row needs a date, and hours, minutes or a start and an
        end. Skip the rest as you like.
      </Footnote>
      {Object.entries(GROUPS).map(([title, fields]) => (
        <Section key={title} title={title}>
          <RowGroup>{fields.map(renderField)}</RowGroup>
        </Section>
      ))}
      {choosing && (
        <ChoiceSheet
          title={FIELD_LABELS[choosing]}
          choices={[{ value: null, label: 'Not in this file' }, ...choices]}
          value={columns[choosing] ?? null}
          onChoose={(column) => setColumns({ ...columns, [choosing]: column ?? undefined })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </StepScreen>
  );
}
