import { projectList } from '@focus/client';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ArchivableList } from './archivable-list';
import { NewProjectSheet } from './new-project-sheet';
import { ProjectRow } from './project-row';

export function ProjectsScreen() {
  const projects = useQuery(projectList())?.filter((project) => project.isOwned);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Projects"
      scroll={projects?.length === 0}
      footer={
        projects && (
          <Button
            label="Add project"
            icon={Plus}
            variant={projects?.length === 0 ? 'primary' : 'soft'}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {projects?.length === 0 && (
        <EmptyState
          icon={Folder}
          title="No projects yet"
          message="Each board that you create gets one. Add a project here for work that needs no board."
        />
      )}
      {projects && projects.length > 0 && (
        <ArchivableList
          items={projects}
          renderRow={(project) => <ProjectRow project={project} />}
        />
      )}
      {isAdding && <NewProjectSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
