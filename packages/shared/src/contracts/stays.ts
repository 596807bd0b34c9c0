export const stayEndpoints = {};
