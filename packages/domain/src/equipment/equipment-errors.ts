import type { ErrorDefinitions } from "../errors/error-definition";

export const equipmentErrors = {} satisfies ErrorDefinitions;
