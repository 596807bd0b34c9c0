import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createCrossingRoutes(_context: ServerContext): Route[] {
  return [];
}
