/** Runs a check periodically while the app has no event stream. Both methods are idempotent. */
export interface BackgroundSchedule {
  readonly startChecks: () => Promise<void>;
  readonly stopChecks: () => Promise<void>;
}
