export const barcodesMigration = /* sql */ ``;
