export const favouriteEndpoints = {};
