// Tells whether the database is reachable.

import type { ServiceContext } from '../context';
import { pingDatabase } from '../db/connection';

export { isDatabaseUnavailableError } from '../db/connection';

export function isDatabaseHealthy({ db }: ServiceContext): Promise<boolean> {
  return pingDatabase(db).then(
    () => true,
    () => false
  );
}
