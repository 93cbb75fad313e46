/** A configuration problem that the operator can fix, reported as one line without a stack. */
export class StartupError extends Error {
  constructor(message: string, cause?: NodeJS.ErrnoException) {
    // A refused connection to a host with several addresses has a code and an empty message.
    super(cause ? `${message}: ${cause.message || cause.code}` : message, { cause });
    this.name = "StartupError";
  }
}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
