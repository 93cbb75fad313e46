import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { linkBarcode } from "./link-barcode";
import { listBarcodes } from "./list-barcodes";
import { lookUpCode } from "./look-up-code";
import { unlinkBarcode } from "./unlink-barcode";

export const scanningModule: ServerModule = {
  endpoints: [
    implementRoute(scanningRoutes.lookUpCode, lookUpCode),
    implementRoute(scanningRoutes.listBarcodes, listBarcodes),
    implementCommand(scanningRoutes.linkBarcode, linkBarcode),
    implementCommand(scanningRoutes.unlinkBarcode, unlinkBarcode),
  ],
};
