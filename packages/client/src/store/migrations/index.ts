import { sync } from './001-sync.ts';
import { accounts } from './002-accounts.ts';
import { billing } from './003-billing.ts';
import { boards } from './004-boards.ts';
import { members } from './005-members.ts';
import { time } from './006-time.ts';
import { timer } from './007-timer.ts';
import { invoices } from './008-invoices.ts';
import { triggers } from './009-triggers.ts';
import { imports } from './010-imports.ts';

/**
 * Add to the end, and never edit a released one. There are no foreign keys or unique indexes,
 * since rows arrive in any order.
 */
export const migrations: string[][] = [
  sync,
  accounts,
  billing,
  boards,
  members,
  time,
  timer,
  invoices,
  triggers,
  imports,
];
