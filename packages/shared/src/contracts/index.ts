// Every API contract, and all endpoints by name.

import { accountEndpoints } from './account';
import { crossingEndpoints } from './crossings';
import { estimateEndpoints } from './estimates';
import { favouriteEndpoints } from './favourites';
import { followEndpoints } from './follow';
import { guideEndpoints } from './guide';
import { healthEndpoints } from './health';
import { moderationEndpoints } from './moderation';
import { planEndpoints } from './plans';
import { privacyEndpoints } from './privacy';
import { pushEndpoints } from './pushes';
import { reportEndpoints } from './reports';
import { reviewEndpoints } from './reviews';
import { stayEndpoints } from './stays';
import { trendEndpoints } from './trends';

export * from './account';
export * from './crossings';
export * from './estimates';
export * from './favourites';
export * from './follow';
export * from './guide';
export * from './health';
export * from './moderation';
export * from './plans';
export * from './privacy';
export * from './pushes';
export * from './reports';
export * from './reviews';
export * from './stays';
export * from './surfaces';
export * from './trends';
export * from './endpoint';
export * from './primitives';

export const endpoints = {
  ...accountEndpoints,
  ...crossingEndpoints,
  ...estimateEndpoints,
  ...favouriteEndpoints,
  ...followEndpoints,
  ...guideEndpoints,
  ...healthEndpoints,
  ...moderationEndpoints,
  ...planEndpoints,
  ...privacyEndpoints,
  ...pushEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...stayEndpoints,
  ...trendEndpoints,
};
