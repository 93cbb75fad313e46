export const warehouses = { errors: {} };
