import type { ChangeResult, Scope, TableName } from '@focus/domain';

export interface SyncServerTables {
  server_state: { epoch: string };
  scopes: { id: Scope; version: number };
  scope_readers: { scope: Scope; userId: string };
  changes: { userId: string; id: string; result: ChangeResult };
  tombstones: {
    scope: Scope;
    table: TableName;
    id: string;
    version: number;
    /** False where the server took back a row of its own, which it may write again. */
    isFinal: boolean;
  };
}
