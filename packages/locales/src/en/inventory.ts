export const inventory = { errors: {} };
