import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createPrivacyRoutes(_context: ServerContext): Route[] {
  return [];
}
