// The deep links that pushes, the lock screen and the widgets open.

import type { Series } from '../../contracts';

const APP_URL_PREFIX = 'wayover:/';

export function buildCrossingPath({
  crossingId,
  direction,
  vehicle,
}: Series): string {
  return `/crossings/${crossingId}?direction=${direction}&vehicle=${vehicle}`;
}

/** Returns "wayover://plans" for `path` "/plans". */
export function buildAppUrl(path: string): string {
  return APP_URL_PREFIX + path;
}

/** The inverse of `buildAppUrl`. */
export function getAppUrlPath(url: string): string {
  return url.slice(APP_URL_PREFIX.length);
}
