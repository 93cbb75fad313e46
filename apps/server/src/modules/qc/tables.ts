export type QcTables = Record<never, never>;
