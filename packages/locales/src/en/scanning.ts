export const scanning = { errors: {} };
