export const equipment = { errors: {} };
