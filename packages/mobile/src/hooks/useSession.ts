// Who is signed in.

import type { User } from '@wayover/shared';

import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

interface SessionSummary {
  /** Null for a guest, and after a 401. */
  user: User | null;
  /** After a 401, the user whose data is still on the device. */
  expiredUser: User | null;
}

export function useSession(): SessionSummary {
  const { user, token } = useObservable(useServices().session);
  return token
    ? { user, expiredUser: null }
    : { user: null, expiredUser: user };
}
