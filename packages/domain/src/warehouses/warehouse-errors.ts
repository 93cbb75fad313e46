import type { ErrorDefinitions } from "../errors/error-definition";

export const warehouseErrors = {} satisfies ErrorDefinitions;
