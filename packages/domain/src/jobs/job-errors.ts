import type { ErrorDefinitions } from "../errors/error-definition";

export const jobErrors = {} satisfies ErrorDefinitions;
