import type { ServerContext } from '../context';
import type { Route } from './support/route';

export function createFavouriteRoutes(_context: ServerContext): Route[] {
  return [];
}
