import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createModerationRoutes(_context: ServerContext): Route[] {
  return [];
}
