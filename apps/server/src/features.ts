import { accounts } from './accounts/feature.ts';
import { billing } from './billing/feature.ts';
import { boards } from './boards/feature.ts';
import { imports } from './imports/feature.ts';
import { invoices } from './invoices/feature.ts';
import { members } from './members/feature.ts';
import { push } from './push/feature.ts';
import { time } from './time/feature.ts';
import { timer } from './timer/feature.ts';
import { triggers } from './triggers/feature.ts';

export const features = [
  accounts,
  billing,
  boards,
  imports,
  invoices,
  members,
  push,
  time,
  timer,
  triggers,
];
