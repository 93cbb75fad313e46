export const documents = { errors: {} };
