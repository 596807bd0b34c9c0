import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createReviewRoutes(_context: ServerContext): Route[] {
  return [];
}
