export const NOTIFICATION_EVENTS = {
  job_assigned: { kind: "job_status", targetType: "job" },
  job_updated: { kind: "job_status", targetType: "job" },
  job_started: { kind: "job_status", targetType: "job" },
  job_sent_to_qc: { kind: "job_status", targetType: "job" },
  qc_approved: { kind: "qc_action", targetType: "job" },
  qc_rejected: { kind: "qc_action", targetType: "job" },
  equipment_requested: { kind: "equipment_request", targetType: "equipment" },
  equipment_approved: { kind: "equipment_request", targetType: "equipment" },
  equipment_declined: { kind: "equipment_request", targetType: "equipment" },
  equipment_return_date_changed: { kind: "equipment_request", targetType: "equipment" },
  equipment_checked_in: { kind: "equipment_request", targetType: "equipment" },
  equipment_returned_damaged: { kind: "equipment_request", targetType: "equipment" },
  equipment_due_tomorrow: { kind: "equipment_request", targetType: "equipment" },
  equipment_overdue: { kind: "equipment_request", targetType: "equipment" },
  stock_low: { kind: "low_stock", targetType: "material" },
} as const;

export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;
export type NotificationTargetType = (typeof NOTIFICATION_EVENTS)[NotificationEvent]["targetType"];

export const NOTIFICATION_EVENT_NAMES = Object.keys(NOTIFICATION_EVENTS) as NotificationEvent[];

/** The values that the text of a notification is rendered from, in the reader's language. */
export interface NotificationPayload {
  readonly targetName: string;
  readonly actorName?: string;
  readonly notes?: string;
  readonly expectedReturn?: string;
  readonly warehouseName?: string;
  readonly quantity?: string;
  readonly unit?: string;
}
