type FindingKind =
  | "stock"
  | "balance"
  | "material_total"
  | "material_usage"
  | "movement_cost"
  | "job_line"
  | "job_cost"
  | "job_totals"
  | "holder"
  | "file";

/** One stored value that disagrees with the records that it is derived from. */
export interface Finding {
  readonly kind: FindingKind;
  readonly companyId: string;
  /** Names records by id only, so that it is one line and holds no user's text. */
  readonly description: string;
}
