import { createTextField } from "../api/request-fields";

export const equipmentNameField = createTextField(200);
export const serialField = createTextField(100);
