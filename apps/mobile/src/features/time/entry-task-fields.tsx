import { cardById, peopleWithTime, projectList } from '@focus/client';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import X from 'lucide-react-native/icons/x';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useUserId } from '../../data/app-context';
import { useQuery } from '../../data/use-query';
import { IconButton } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { PickerField, SelectField } from '../../ui/select-field';
import { FormTextField } from '../../ui/text-field';
import { ProjectField } from '../billing/project-field';
import { CardPickerSheet } from '../boards/card-picker-sheet';
import { AS_IF_TYPED, type EntryFormState } from './use-entry-form';

/** What the time was spent on, and by whom. A stored entry keeps its workspace and its person. */
export function EntryTaskFields({
  form,
  workspaceId,
}: Pick<EntryFormState, 'form'> & { workspaceId?: string }) {
  const { control, setValue } = form;
  const [projectId, cardId] = useWatch({ control, name: ['projectId', 'cardId'] });
  const { errors } = useFormState({ control });
  const card = useQuery(cardById(cardId ?? ''));
  const isNew = workspaceId === undefined;

  const projects = useQuery(projectList()) ?? [];
  const projectWith = (id: string) => projects.find((project) => project.id === id);

  function setProject(id: string) {
    setValue('projectId', id, AS_IF_TYPED);
    if (!isNew) return;

    setValue('isBillable', projectWith(id)?.isBillable ?? true, AS_IF_TYPED);
    if (projectWith(id)?.workspaceId !== projectWith(projectId)?.workspaceId)
      form.resetField('userId');
  }

  function setCard(chosen: { id: string; boardId: string } | null) {
    setValue('cardId', chosen?.id ?? null, AS_IF_TYPED);
    setValue('boardId', chosen?.boardId ?? null, AS_IF_TYPED);
  }

  function chooseProject(id: string) {
    if (id === projectId) return;
    setProject(id);
    setCard(null);
  }

  function chooseCard(chosen: { id: string; title: string; boardId: string; projectId: string }) {
    if (chosen.projectId !== projectId) setProject(chosen.projectId);
    setCard(chosen);
    setValue('task', chosen.title, AS_IF_TYPED);
  }

  return (
    <>
      <ProjectField
        workspaceId={workspaceId}
        value={projectId}
        onChange={chooseProject}
        error={errors.projectId?.message}
      />
      <HStack style={styles.card}>
        <VStack grow>
          <PickerField
            label="Card"
            icon={SquareKanban}
            text={card?.title}
            placeholder="None"
            renderSheet={(close) => (
              <CardPickerSheet
                projectId={isNew ? undefined : projectId}
                onChoose={chooseCard}
                onClose={close}
              />
            )}
          />
        </VStack>
        {card && <IconButton label="Remove card" icon={X} onPress={() => setCard(null)} />}
      </HStack>
      <FormTextField control={control} name="task" label="Task" />
      {isNew && <PersonField form={form} workspaceId={projectWith(projectId)?.workspaceId} />}
    </>
  );
}

/** Only a workspace's owners know of other people in it, so only they get this field. */
function PersonField({
  form,
  workspaceId,
}: Pick<EntryFormState, 'form'> & { workspaceId?: string }) {
  const myId = useUserId();
  const userId = useWatch({ control: form.control, name: 'userId' });
  const others = useQuery(peopleWithTime())?.filter(
    (person) => person.workspaceId === workspaceId && person.userId !== myId,
  );
  if (!myId || !others?.length) return null;

  return (
    <SelectField
      label="Person"
      choices={[
        { value: myId, label: 'You' },
        ...others.map((person) => ({ value: person.userId, label: person.displayName })),
      ]}
      value={userId}
      onChange={(chosen) => form.setValue('userId', chosen, AS_IF_TYPED)}
    />
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'flex-end' } });
