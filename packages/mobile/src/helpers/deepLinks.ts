// Builds the deep-link paths that navigation/linking.ts resolves.

import { buildCrossingPath, type PushData } from '@wayover/shared';

export function buildPushPath(data: PushData): string {
  return data.kind === 'schengen-reminder'
    ? '/schengen'
    : buildCrossingPath(data);
}
