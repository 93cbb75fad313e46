export const documentsMigration = /* sql */ ``;
