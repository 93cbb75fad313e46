export const plansMigration = /* sql */ ``;
