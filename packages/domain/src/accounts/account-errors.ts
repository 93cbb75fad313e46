import type { ErrorDefinitions } from "../errors/error-definition";

export const accountErrors = {} satisfies ErrorDefinitions;
