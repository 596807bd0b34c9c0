import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createAlertRoutes(_context: ServerContext): Route[] {
  return [];
}
