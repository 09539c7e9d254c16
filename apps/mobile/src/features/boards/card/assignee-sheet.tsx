import { editCardList } from '@focus/client';
import { type Card, type Member, withItem } from '@focus/domain';

import { useAction } from '../../../data/use-action';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { CheckMark } from '../../../ui/checkbox';
import { RowGroup } from '../../../ui/panel';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Touchable } from '../../../ui/touchable';

export function AssigneeSheet({
  card,
  members,
  onClose,
}: {
  card: Card;
  members: Member[];
  onClose: () => void;
}) {
  const assign = useAction((device, userId: string, isAssigned: boolean) =>
    editCardList(device, card.id, 'assigneeIds', (ids) => withItem(ids, userId, isAssigned)),
  );

  return (
    <Sheet title="Assignees" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <RowGroup>
        {members.map((member) => {
          const isAssigned = card.assigneeIds.includes(member.userId);
          return (
            <Touchable
              key={member.id}
              role="checkbox"
              aria-checked={isAssigned}
              onPress={() => assign(member.userId, !isAssigned)}
            >
              <Row
                title={member.displayName}
                leading={<Avatar person={member} size={32} />}
                trailing={<CheckMark checked={isAssigned} />}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
