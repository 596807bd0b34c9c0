// The settings of this build. Babel replaces each `process.env` read with its value.

declare const process: {
  env: { WAYOVER_API_URL?: string; WAYOVER_GOOGLE_MAPS_KEY?: string };
};

export const apiUrl = (process.env.WAYOVER_API_URL ?? '').replace(/\/+$/, '');
export const hasGoogleMapsKey = Boolean(process.env.WAYOVER_GOOGLE_MAPS_KEY);
