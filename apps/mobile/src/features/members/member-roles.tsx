import { boardMembers, myRoleOn } from '@focus/client';
import { isOnlyAdmin } from '@focus/domain';
import { useState } from 'react';

import { useQuery } from '../../data/use-query';
import { RowGroup, Section } from '../../ui/panel';
import { MemberSheet } from './member-sheet';
import { PersonRow } from './person-row';
import { ROLE_LABELS } from './roles';

/** The board's members with their roles. An admin taps one to change the role or remove them. */
export function MemberRoles({ boardId }: { boardId: string }) {
  const members = useQuery(boardMembers(boardId));
  const isAdmin = useQuery(myRoleOn(boardId)) === 'admin';
  const [openId, setOpenId] = useState<string>();
  if (!members) return null;

  const open = members.find((member) => member.id === openId);

  return (
    <Section title="Members and roles" trailing={String(members.length)}>
      <RowGroup>
        {members.map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            trailing={ROLE_LABELS[member.role]}
            onPress={isAdmin ? () => setOpenId(member.id) : undefined}
          />
        ))}
      </RowGroup>
      {open && (
        <MemberSheet
          member={open}
          isOnlyAdmin={isOnlyAdmin(members, open.userId)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
