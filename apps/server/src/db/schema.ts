import type { Rows } from '@focus/domain';

import type { AccountServerTables } from '../accounts/tables.ts';
import type { ImportServerTables } from '../imports/tables.ts';
import type { MemberServerTables } from '../members/tables.ts';
import type { PushServerTables } from '../push/tables.ts';
import type { SyncServerTables } from '../sync/tables.ts';
import type { TimerServerTables } from '../timer/tables.ts';

/** The synced tables, and those that never leave the server. */
export interface Database
  extends
    Rows,
    AccountServerTables,
    ImportServerTables,
    MemberServerTables,
    PushServerTables,
    SyncServerTables,
    TimerServerTables {}
