export const crossingEndpoints = {};
