import type { ErrorDefinitions } from "../errors/error-definition";

export const scanningErrors = {} satisfies ErrorDefinitions;
