export const trendEndpoints = {};
