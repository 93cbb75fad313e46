export const qcMigration = /* sql */ ``;
