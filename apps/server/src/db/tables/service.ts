export type ServiceTables = Record<never, never>;
