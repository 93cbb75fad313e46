export type ScanningTables = Record<never, never>;
