// Records a user's flag, and holds the item at the threshold.

import {
  FLAG_THRESHOLD,
  type FlagReason,
  type ItemReference,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  countUnresolvedFlags,
  findOrCreateCase,
  insertFlag,
  updateCaseState,
} from '../../db/moderationCases';
import { isUserSuspended } from '../../db/suspensions';
import { lockAuthor } from '../auth/users';
import { RequestError } from '../support/requestError';
import { translate } from '../support/translate';
import { lockItem } from './moderatedItem';

export async function flagItem(
  context: ServiceContext,
  userId: string,
  reference: ItemReference,
  reason?: FlagReason
): Promise<void> {
  const now = context.clock.now();

  await context.db.transaction(async trx => {
    await lockAuthor(trx, userId);
    const item = await lockItem(context, trx, reference);
    if (item.authorId === userId) {
      throw new RequestError(
        422,
        'own_item',
        translate('community.errors.ownFlag')
      );
    }

    const { id: caseId, state } = await findOrCreateCase(trx, reference, now);
    const isNewFlag = await insertFlag(trx, caseId, {
      userId,
      reason,
      createdAt: now,
    });
    if (!isNewFlag || state === 'held' || state === 'hidden') return;

    const isHeld = (await countUnresolvedFlags(trx, caseId)) >= FLAG_THRESHOLD;
    await updateCaseState(trx, caseId, isHeld ? 'held' : 'open', now);
    // A suspended author's item stays hidden; reinstatement applies its state.
    if (isHeld && !(await isUserSuspended(trx, item.authorId)))
      await item.applyCaseState('held');
  });
}
