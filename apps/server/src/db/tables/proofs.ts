export type ProofTables = Record<never, never>;
