import { createIdentifierField, createTextField } from "../api/request-fields";

export const equipmentNameField = createTextField(200);
export const serialField = createIdentifierField(100);
