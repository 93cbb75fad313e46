export type EquipmentTables = Record<never, never>;
