import {
  BOARD_NEEDS_AN_ADMIN,
  InputError,
  isOnlyAdmin,
  memberId,
  type Member,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { remove, update } from '../store/edits.ts';
import type { Reader } from '../store/query.ts';
import { boardMembers } from './member-queries.ts';

type Seat = Pick<Member, 'boardId' | 'userId'>;

export function setMemberRole(device: Device, seat: Seat, role: Member['role']) {
  return device.change('Change role', async (reader) => {
    if (role !== 'admin') await requireAnotherAdmin(reader, seat);
    return [update('members', memberId(seat.boardId, seat.userId), { role })];
  });
}

/** The server then takes them off the board's cards. */
export function removeMember(device: Device, seat: Seat) {
  return device.change('Remove member', (reader) => unseat(reader, seat));
}

export function leaveBoard(device: Device, boardId: string) {
  return device.change('Leave board', (reader) =>
    unseat(reader, { boardId, userId: reader.userId }),
  );
}

async function unseat(reader: Reader, seat: Seat) {
  await requireAnotherAdmin(reader, seat);
  return [remove('members', memberId(seat.boardId, seat.userId))];
}

async function requireAnotherAdmin(reader: Reader, { boardId, userId }: Seat): Promise<void> {
  const members = await boardMembers(boardId).read(reader);
  if (isOnlyAdmin(members, userId)) throw new InputError(BOARD_NEEDS_AN_ADMIN);
}
