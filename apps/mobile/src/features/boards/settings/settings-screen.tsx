import { editBoard } from '@focus/client';
import { daysAheadName, doneColumnOf, MAX_SHELF_DAYS, Name, problemWith } from '@focus/domain';
import Lock from 'lucide-react-native/icons/lock';

import { useAction } from '../../../data/use-action';
import { Banner } from '../../../ui/banner';
import { Screen } from '../../../ui/screen';
import { SelectField } from '../../../ui/select-field';
import { TextField } from '../../../ui/text-field';
import { useSavedText } from '../../../ui/use-saved-text';
import { MemberRoles } from '../../members/member-roles';
import { WithBoard, type OpenBoard } from '../with-board';
import { ColumnSettings } from './column-settings';
import { DeleteBoardButton } from './delete-board-button';
import { ProjectSettings } from './project-settings';

const SHELF_CHOICES = Array.from({ length: MAX_SHELF_DAYS }, (_, index) => ({
  value: index + 1,
  label: daysAheadName(index + 1),
}));

export const BoardSettingsScreen = () => <WithBoard screen={BoardSettings} />;

function BoardSettings(open: OpenBoard) {
  const { board, columns, isAdmin } = open;
  const edit = useAction(editBoard);
  const name = useSavedText({
    stored: board.name,
    problemWith: (text) => problemWith(Name, text.trim()),
    save: (text) => edit(board.id, { name: text }),
  });

  return (
    <Screen title="Board settings">
      {!isAdmin && (
        <Banner tone="info" icon={Lock} message="Only a board admin can change these settings." />
      )}
      <TextField label="Board name" editable={isAdmin} returnKeyType="done" {...name} />
      <ColumnSettings {...open} />
      <SelectField
        label="Done column"
        hint="Completed cards move here, and leave the shelves."
        choices={columns.map((column) => ({ value: column.id, label: column.name }))}
        value={doneColumnOf(board, columns)?.id}
        onChange={(doneColumnId) => edit(board.id, { doneColumnId })}
        disabled={!isAdmin}
      />
      <SelectField
        label="Shelves look ahead"
        choices={SHELF_CHOICES}
        value={board.shelfDaysAhead}
        onChange={(shelfDaysAhead) => edit(board.id, { shelfDaysAhead })}
        disabled={!isAdmin}
      />
      <ProjectSettings {...open} />
      <MemberRoles boardId={board.id} />
      <DeleteBoardButton {...open} />
    </Screen>
  );
}
