import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createStayRoutes(_context: ServerContext): Route[] {
  return [];
}
