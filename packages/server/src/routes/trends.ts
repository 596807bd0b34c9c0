import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createTrendRoutes(_context: ServerContext): Route[] {
  return [];
}
