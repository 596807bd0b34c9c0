import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createEstimateRoutes(_context: ServerContext): Route[] {
  return [];
}
