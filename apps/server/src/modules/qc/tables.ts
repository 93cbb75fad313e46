import type { QcDecision, QcOutcome } from "@ridgeboard/domain/qc/qc-schemas";
import type { Generated } from "kysely";

interface PhotoTable {
  companyId: string;
  resultId: string;
  documentId: string;
  sortIndex: number;
}

export interface QcTables {
  checklistItems: {
    id: Generated<string>;
    companyId: string;
    title: string;
    sortIndex: number;
    archived: Generated<boolean>;
  };
  qcReviews: {
    id: Generated<string>;
    companyId: string;
    jobId: string;
    reviewerId: string;
    decision: QcDecision;
    notes: string;
    at: Generated<string>;
  };
  qcResults: {
    id: Generated<string>;
    companyId: string;
    reviewId: string;
    itemId: string;
    sortIndex: number;
    title: string;
    outcome: QcOutcome;
    note: string;
  };
  qcFixes: {
    resultId: string;
    companyId: string;
    note: string;
    fixedBy: string;
    at: Generated<string>;
  };
  qcResultPhotos: PhotoTable;
  qcFixPhotos: PhotoTable;
}
