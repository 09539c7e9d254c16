import { addSubtask, cardSubtasks, moveSubtask } from '@focus/client';
import { problemWith, Title } from '@focus/domain';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { useQuery } from '../../../data/use-query';
import { Panel, Section } from '../../../ui/panel';
import { AddLine } from '../add-line';
import { DraggableRows } from '../drag/draggable-rows';
import { subtaskProgress } from '../wording';
import { SubtaskMenu } from './subtask-menu';
import { SubtaskRow } from './subtask-row';

export function SubtaskList({ cardId }: { cardId: string }) {
  const subtasks = useQuery(cardSubtasks(cardId));
  const [menuId, setMenuId] = useState<string>();
  const add = useAction(addSubtask);
  const move = useAction(moveSubtask);
  if (!subtasks) return null;

  const inMenu = subtasks.find(({ id }) => id === menuId);

  return (
    <Section title="Subtasks" trailing={subtasks.length > 0 && subtaskProgress(subtasks)}>
      <Panel>
        <DraggableRows
          rows={subtasks}
          renderRow={(subtask) => <SubtaskRow subtask={subtask} />}
          gripLabel={({ title }) => `Move or remove ${title}`}
          onGripPress={setMenuId}
          onMove={move}
        />
        <AddLine
          label="Add subtask"
          fieldLabel="New subtask"
          problemWith={(title) => problemWith(Title, title)}
          add={(title) => add(cardId, title)}
        />
      </Panel>
      {inMenu && (
        <SubtaskMenu subtask={inMenu} siblings={subtasks} onClose={() => setMenuId(undefined)} />
      )}
    </Section>
  );
}
