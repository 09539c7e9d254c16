import {
  clientList,
  editDraft,
  setDraftClient,
  setDraftPeriod,
  type DraftView,
} from '@focus/client';
import { dueDateOf, periodOf, rangePresets, type Day, type DayRange } from '@focus/domain';
import { useState } from 'react';

import { useAdapters } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { DayRangeSheet, DaySheet } from '../../ui/day-field';
import { FieldGrid, GridField } from '../../ui/field-grid';
import { Shortcuts } from '../../ui/shortcuts';
import { DraftTextSheet } from './draft-text-sheet';
import { useIssueDate } from './use-issue-date';

interface SheetProps {
  view: DraftView;
  onClose: () => void;
}

export function DraftFields({ view }: { view: DraftView }) {
  const { draft, client } = view;
  const format = useFormat();
  const dueDate = dueDateOf(draft, client, useIssueDate(view));
  const [open, setOpen] = useState<'client' | 'period' | 'due' | 'reference'>();
  const close = () => setOpen(undefined);

  return (
    <>
      <FieldGrid>
        <GridField label="Client" text={client.name} onPress={() => setOpen('client')} />
        <GridField
          label="Period"
          text={format.range(periodOf(draft))}
          onPress={() => setOpen('period')}
        />
        <GridField
          label="Due"
          text={format.day(dueDate, 'withYear')}
          onPress={() => setOpen('due')}
        />
        <GridField
          label="PO reference"
          text={draft.reference || 'None'}
          onPress={() => setOpen('reference')}
        />
      </FieldGrid>

      {open === 'client' && <ClientSheet view={view} onClose={close} />}
      {open === 'period' && <PeriodSheet view={view} onClose={close} />}
      {open === 'due' && <DueSheet view={view} dueDate={dueDate} onClose={close} />}
      {open === 'reference' && <DraftTextSheet draft={draft} field="reference" onClose={close} />}
    </>
  );
}

function ClientSheet({ view: { draft }, onClose }: SheetProps) {
  const setClient = useAction(setDraftClient);
  const choices = useQuery(clientList())
    ?.filter((client) => client.workspaceId === draft.workspaceId)
    .filter((client) => client.id === draft.clientId || !client.archivedAt)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (!choices) return null;

  return (
    <ChoiceSheet
      title="Client"
      choices={choices}
      value={draft.clientId}
      onChoose={(clientId) => setClient(draft.id, clientId)}
      onClose={onClose}
    />
  );
}

function PeriodSheet({ view, onClose }: SheetProps) {
  const { locale } = useAdapters();
  const { lastMonth, thisMonth } = rangePresets(useIssueDate(view), locale.firstWeekday);
  const setPeriod = useAction(setDraftPeriod);
  const shortcuts = [
    { label: 'Last month', value: lastMonth },
    { label: 'This month', value: thisMonth },
  ];

  function choose(period: DayRange) {
    onClose();
    return setPeriod(view.draft.id, period);
  }

  return (
    <DayRangeSheet title="Period" value={periodOf(view.draft)} onChoose={choose} onClose={onClose}>
      <Shortcuts options={shortcuts} onChoose={choose} />
    </DayRangeSheet>
  );
}

function DueSheet({ view: { draft }, dueDate, onClose }: SheetProps & { dueDate: Day }) {
  const edit = useAction(editDraft);

  function choose(day: Day | null) {
    onClose();
    return edit(draft.id, { dueDate: day });
  }

  return (
    <DaySheet title="Due" value={dueDate} onChoose={choose} onClose={onClose}>
      {draft.dueDate !== null && (
        <Button
          label="Use the client’s payment terms"
          variant="neutral"
          small
          onPress={() => choose(null)}
        />
      )}
    </DaySheet>
  );
}
