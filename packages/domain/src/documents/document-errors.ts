import type { ErrorDefinitions } from "../errors/error-definition";

export const documentErrors = {} satisfies ErrorDefinitions;
