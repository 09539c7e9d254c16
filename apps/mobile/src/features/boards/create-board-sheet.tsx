import { createBoard } from '@focus/client';
import { Board } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { FormTextField } from '../../ui/text-field';

const NewBoard = Board.pick('name');

export function CreateBoardSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({ resolver: standardSchemaResolver(NewBoard), defaultValues: { name: '' } });

  const create = useBusyAction(async (device, board: typeof NewBoard.infer) => {
    const boardId = await createBoard(device, board);
    onClose();
    router.push(`/board/${boardId}`);
  });
  const submit = form.handleSubmit(create.run);

  return (
    <FormSheet
      title="New board"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Create" onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Board name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}
