export const alertEndpoints = {};
