import { createTextField } from "../api/request-fields";

export const MAX_STOCK_LINES = 500;

export const materialNameField = createTextField(200);
export const skuField = createTextField(64);
export const unitField = createTextField(30);
