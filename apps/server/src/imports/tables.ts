export type ImportedTable = 'clients' | 'projects' | 'sessions' | 'boards' | 'columns' | 'cards';

export interface ImportServerTables {
  imported_rows: {
    key: string;
    workspaceId: string;
    importId: string;
    table: ImportedTable;
    rowId: string;
  };
}
