export const equipmentMigration = /* sql */ ``;
