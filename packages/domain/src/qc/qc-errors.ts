import type { ErrorDefinitions } from "../errors/error-definition";

export const qcErrors = {} satisfies ErrorDefinitions;
