// The migrations in order. They are imported, not read from a directory, so
// that the production bundle contains them.

import type { Knex } from 'knex';

import * as accounts from './001-accounts';
import * as waits from './002-waits';
import * as trends from './003-trends';
import * as plans from './004-plans';
import * as stays from './005-stays';
import * as community from './006-community';
import * as pushes from './007-pushes';
import * as guide from './008-guide';
import * as alerts from './009-alerts';
import * as follows from './010-follows';

export const migrations: Record<string, Knex.Migration> = {
  '001-accounts': accounts,
  '002-waits': waits,
  '003-trends': trends,
  '004-plans': plans,
  '005-stays': stays,
  '006-community': community,
  '007-pushes': pushes,
  '008-guide': guide,
  '009-alerts': alerts,
  '010-follows': follows,
};
