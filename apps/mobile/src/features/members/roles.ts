import type { Invitation } from '@focus/domain';

export const ROLE_LABELS: Record<Invitation['role'], string> = {
  member: 'Member',
  admin: 'Admin',
  owner: 'Owner',
};

export const ROLE_DESCRIPTIONS: Record<Invitation['role'], string> = {
  member: 'Members work on cards and record their own time. They see no rates or invoices.',
  admin: 'Admins also change the board’s settings and members. They see no rates or invoices.',
  owner: 'Owners see and change all clients, rates, invoices and time, and can remove any owner.',
};

export const BOARD_ROLES = (['member', 'admin'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));
