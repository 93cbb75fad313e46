import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";

import { implementCommand } from "../../platform/http/command";
import type { ServerModule } from "../../platform/server-module";
import { createQcReview } from "./create-qc-review";

export const qcModule: ServerModule = {
  endpoints: [implementCommand(qcRoutes.createQcReview, createQcReview)],
};
