// Updates a user's own profile.

import type { Profile, User } from '@wayover/shared';

import type { ServiceContext } from '../context';
import { updateUserProfile } from '../db/users';
import { getUser } from './auth/users';
import { publishReviewChange } from './reviews/reviewWrites';

export async function updateProfile(
  context: ServiceContext,
  userId: string,
  profile: Partial<Profile>
): Promise<User> {
  if (Object.keys(profile).length > 0) {
    await context.db.transaction(async trx => {
      await updateUserProfile(trx, userId, profile);
      // Cached review pages hold the display name.
      if (profile.displayName !== undefined)
        await publishReviewChange(context, trx);
    });
  }
  return getUser(context, userId);
}
