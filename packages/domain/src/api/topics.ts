/** A group of data that goes stale together. */
export const TOPICS = [
  "account",
  "people",
  "warehouses",
  "inventory",
  "jobs",
  "checklist",
  "equipment",
  "notifications",
] as const;

export type Topic = (typeof TOPICS)[number];
