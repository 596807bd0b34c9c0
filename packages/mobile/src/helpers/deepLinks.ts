// Builds the deep-link paths that navigation/linking.ts resolves.

import type { PushData, Series } from '@wayover/shared';

export function buildCrossingPath({
  crossingId,
  direction,
  vehicle,
}: Series): string {
  return `/crossings/${crossingId}?direction=${direction}&vehicle=${vehicle}`;
}

export function buildPushPath(data: PushData): string {
  return data.kind === 'schengen-reminder'
    ? '/schengen'
    : buildCrossingPath(data);
}
