// What each file of operator commands receives.

import type { ServiceContext } from '../context';

/** Connects and migrates on first call, so `--help` needs no database. */
export type ContextLoader = () => Promise<ServiceContext>;
