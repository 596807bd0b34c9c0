// Whether the session has the moderator role. The server issues the token's
// role claim and `user.role` together, and checks the role again on each call.

import { useSession } from '../useSession';

export function useIsModerator(): boolean {
  return useSession().user?.role === 'moderator';
}
