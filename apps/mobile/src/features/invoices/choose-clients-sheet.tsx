import type { ReadyToBill } from '@focus/client';
import { useState } from 'react';

import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { Panel, Section } from '../../ui/panel';
import { Sheet } from '../../ui/sheet';
import { ProjectClientField } from '../billing/project-client-field';

/** Gives a client to each project that has billable time and none. */
export function ChooseClientsSheet({
  projects,
  onClose,
}: {
  projects: ReadyToBill['noClient']['projects'];
  onClose: () => void;
}) {
  const format = useFormat();
  // A project stays listed once it has a client, so that a slip can be put right.
  const [listed] = useState(projects);

  return (
    <Sheet
      title="Who pays for this time?"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {listed.map(({ id, name, hours }) => (
        <Section key={id} title={name} trailing={format.hours(hours)}>
          <Panel padded>
            <ProjectClientField projectId={id} />
          </Panel>
        </Section>
      ))}
    </Sheet>
  );
}
