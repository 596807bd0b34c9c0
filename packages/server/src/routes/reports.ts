import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createReportRoutes(_context: ServerContext): Route[] {
  return [];
}
