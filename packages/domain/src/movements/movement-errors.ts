import type { ErrorDefinitions } from "../errors/error-definition";

export const movementErrors = {} satisfies ErrorDefinitions;
