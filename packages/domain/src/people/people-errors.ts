import type { ErrorDefinitions } from "../errors/error-definition";

export const peopleErrors = {} satisfies ErrorDefinitions;
