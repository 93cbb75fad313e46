import type { ErrorDefinitions } from "../errors/error-definition";

export const importErrors = {} satisfies ErrorDefinitions;
