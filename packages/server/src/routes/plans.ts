import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createPlanRoutes(_context: ServerContext): Route[] {
  return [];
}
