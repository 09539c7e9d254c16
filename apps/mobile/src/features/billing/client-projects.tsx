import { projectList, setProjectClient } from '@focus/client';
import type { Client } from '@focus/domain';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Footnote } from '../../ui/footnote';
import { FormSection } from '../../ui/form-section';
import { RowGroup } from '../../ui/panel';
import { projectChoice } from './project-field';
import { ProjectRow } from './project-row';

/** The projects whose time is billed to the client, and a way to link one that has no client yet. */
export function ClientProjects({ client }: { client: Client }) {
  const projects = (useQuery(projectList()) ?? []).filter(
    (project) => project.workspaceId === client.workspaceId && !project.archivedAt,
  );
  const linked = projects.filter((project) => project.clientId === client.id);
  const unlinked = projects.filter((project) => project.clientId === null);

  const setClient = useAction(setProjectClient);
  const [isLinking, setIsLinking] = useState(false);

  return (
    <FormSection title="Projects">
      {linked.length === 0 ? (
        <Footnote>Time is billed to a client through a project. This client has none yet.</Footnote>
      ) : (
        <RowGroup>
          {linked.map((project) => (
            <ProjectRow key={project.id} project={project} />
          ))}
        </RowGroup>
      )}
      {unlinked.length > 0 && (
        <Button
          label="Link a project"
          icon={Link}
          variant="neutral"
          small
          onPress={() => setIsLinking(true)}
        />
      )}
      {isLinking && (
        <ChoiceSheet
          title="Projects with no client"
          choices={unlinked.map(projectChoice)}
          onChoose={(projectId) => setClient(projectId, client.id)}
          onClose={() => setIsLinking(false)}
        />
      )}
    </FormSection>
  );
}
