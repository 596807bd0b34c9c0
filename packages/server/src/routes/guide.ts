import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createGuideRoutes(_context: ServerContext): Route[] {
  return [];
}
