export const imports = { errors: {} };
