import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import type { ReportCopy } from "@ridgeboard/domain/job-report/job-report-routes";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";

/** Everything that the PDF prints. A customer's copy is given no prices and no notes. */
export interface JobReport {
  readonly copy: ReportCopy;
  readonly locale: Locale;
  readonly currency: string;
  readonly timeZone: string;
  readonly generatedAt: string;
  readonly job: ReportJob;
  readonly materials: CustomerMaterials | OfficeMaterials;
  readonly reviews: readonly QcReview[];
  readonly notes: readonly ReportNote[];
  readonly omittedNoteCount: number;
  readonly photos: readonly ReportPhoto[];
  readonly omittedPhotoCount: number;
}

export interface ReportJob extends Pick<
  JobSummary,
  "number" | "title" | "status" | "address" | "customerName" | "customerPhone" | "plannedStart"
> {
  readonly companyName: string;
  readonly memberNames: readonly string[];
  readonly startedAt: string | null;
  readonly completedAt: string | null;
}

export interface CustomerLine {
  readonly materialName: string;
  readonly sku: string;
  readonly unit: string;
  readonly netQuantity: string;
}

export interface OfficeLine extends CustomerLine {
  readonly warehouseName: string;
  readonly plannedQuantity: string | null;
  readonly cost: string;
}

interface CustomerMaterials {
  readonly items: readonly CustomerLine[];
}

export interface OfficeMaterials {
  readonly items: readonly OfficeLine[];
  readonly cost: string;
  readonly plannedCost: string | null;
}

export interface ReportNote {
  readonly authorName: string;
  readonly text: string;
  readonly at: string;
}

export interface ReportPhoto {
  readonly id: string;
  /** A `qc` photo is printed with its checklist result instead of in the gallery. */
  readonly group: PhotoTag | "none" | "qc";
  readonly caption: string;
  readonly createdAt: string;
  readonly jpeg: Uint8Array;
}
