import { platformMigration } from "./0001-platform";
import { accountsMigration } from "./0002-accounts";
import { peopleMigration } from "./0003-people";
import { inventoryMigration } from "./0004-inventory";
import { jobsMigration } from "./0005-jobs";
import { ledgerMigration } from "./0006-ledger";
import { notificationsMigration } from "./0007-notifications";
import { equipmentMigration } from "./0008-equipment";
import { documentsMigration } from "./0009-documents";
import { qcMigration } from "./0010-qc";
import { plansMigration } from "./0011-plans";
import { barcodesMigration } from "./0012-barcodes";

/** Applied in key order. A released migration is never edited: add a new one instead. */
export const MIGRATIONS: Readonly<Record<string, string>> = {
  "0001-platform": platformMigration,
  "0002-accounts": accountsMigration,
  "0003-people": peopleMigration,
  "0004-inventory": inventoryMigration,
  "0005-jobs": jobsMigration,
  "0006-ledger": ledgerMigration,
  "0007-notifications": notificationsMigration,
  "0008-equipment": equipmentMigration,
  "0009-documents": documentsMigration,
  "0010-qc": qcMigration,
  "0011-plans": plansMigration,
  "0012-barcodes": barcodesMigration,
};
