export const people = { errors: {} };
