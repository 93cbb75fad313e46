import type { QcDecision } from "@ridgeboard/domain/qc/qc-routes";
import type { Generated } from "kysely";

export interface QcTables {
  qcReviews: {
    id: Generated<string>;
    companyId: string;
    jobId: string;
    reviewerId: string;
    decision: QcDecision;
    notes: string;
    at: Generated<string>;
  };
}
