import { pastImports, undoImport } from '@focus/client';
import type { Import } from '@focus/domain';
import { useState } from 'react';

import { useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { RowGroup, Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { itemOf, SOURCE_NAMES } from './wording';

const UNDO_EFFECTS = {
  entry:
    'Its entries are removed, with any changes made to them since. Time that is on an invoice stays. Clients and projects that it added are archived if they hold nothing else.',
  card: 'Its cards are removed for everyone, with any changes made to them since, and so is its board if that leaves it empty. Recorded time stays.',
};

export function PastImports() {
  const imports = useQuery(pastImports()) ?? [];
  if (imports.length === 0) return null;

  return (
    <Section title="Past imports">
      <RowGroup>
        {imports.map((record) => (
          <PastImport key={record.id} record={record} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PastImport({ record }: { record: Import }) {
  const { id, source, fileName, addedCount, isFinished, createdAt } = record;
  const format = useFormat();
  const day = format.dayAt(createdAt, 'withYear');
  const [isAsking, setIsAsking] = useState(false);

  const undo = useBusyAction(async (device) => {
    setIsAsking(false);
    const { keptCount } = await undoImport(device, id);
    showToast(
      keptCount > 0
        ? `Undone, but for ${format.count(keptCount, 'entry')} on invoices`
        : 'Import undone',
    );
  });

  return (
    <>
      <Row
        title={fileName}
        subtitle={
          <>
            <Text variant="meta" color="textMuted">
              {[SOURCE_NAMES[source], format.count(addedCount, itemOf(source)), day].join(' · ')}
            </Text>
            {!isFinished && (
              <Text variant="meta" color="warning">
                Unfinished. Choose the file again to go on.
              </Text>
            )}
          </>
        }
        trailing={
          <Button
            label="Undo"
            spokenLabel={`Undo ${fileName}`}
            variant="neutral"
            small
            busy={undo.isBusy}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title="Undo this import?"
          message={UNDO_EFFECTS[itemOf(source)]}
          confirmLabel="Undo import"
          destructive
          onConfirm={() => undo.run()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
