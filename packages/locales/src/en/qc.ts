export const qc = { errors: {} };
