/** Input that was entered again matched an earlier attempt, so the server wrote nothing new. */
export class ReplayError extends Error {
  constructor() {
    super("The response is a replay of an earlier attempt with the same Idempotency-Key");
    this.name = "ReplayError";
  }
}
