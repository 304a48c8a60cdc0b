export type StatementTables = Record<never, never>;
