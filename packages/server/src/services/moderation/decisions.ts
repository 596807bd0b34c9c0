// Applies and records a moderator's Hide or Keep.

import type { ItemReference, ModerationDecision } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  findOrCreateCase,
  insertDecision,
  updateCaseState,
} from '../../db/moderationCases';
import { isUserSuspended } from '../../db/suspensions';
import { lockAuthor } from '../auth/users';
import { RequestError } from '../support/requestError';
import { translate } from '../support/translate';
import { lockItem } from './moderatedItem';

export async function decideItem(
  context: ServiceContext,
  moderatorId: string,
  reference: ItemReference,
  decision: ModerationDecision
): Promise<void> {
  const decidedAt = context.clock.now();
  const state = decision === 'hide' ? 'hidden' : 'kept';

  await context.db.transaction(async trx => {
    await lockAuthor(trx, moderatorId);
    const item = await lockItem(context, trx, reference);
    if (decision === 'keep' && (await isUserSuspended(trx, item.authorId))) {
      throw new RequestError(
        409,
        'author_suspended',
        translate('community.errors.authorSuspended')
      );
    }

    const { id: caseId } = await findOrCreateCase(trx, reference, decidedAt);
    await insertDecision(trx, caseId, { moderatorId, decision, decidedAt });
    await updateCaseState(trx, caseId, state, decidedAt);
    await item.applyCaseState(state);
  });
}
