export const movements = { errors: {} };
