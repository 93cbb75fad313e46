export const jobReport = {};
