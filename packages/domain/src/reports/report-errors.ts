import type { ErrorDefinitions } from "../errors/error-definition";

export const reportErrors = {} satisfies ErrorDefinitions;
