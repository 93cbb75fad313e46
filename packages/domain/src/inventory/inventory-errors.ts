import type { ErrorDefinitions } from "../errors/error-definition";

export const inventoryErrors = {} satisfies ErrorDefinitions;
