// Sends and redeems emailed sign-in codes. Only an address's newest code is valid.

import { createHmac, randomInt } from 'node:crypto';

import {
  DAY_MS,
  MAX_CLOCK_SKEW_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALID_MINUTES,
} from '@wayover/shared';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/connection';
import {
  deleteCode,
  insertCode,
  listCodesSince,
  updateAttemptsLeft,
  type SignInCodeRow,
} from '../../db/signInCodes';
import { createFieldError, RequestError } from '../support/requestError';
import { translate } from '../support/translate';

/** Expired codes are kept this long, because the limits count them. */
export const CODE_RETENTION_MS = DAY_MS;

const MAX_ATTEMPTS = 5;
const LIMITS_PER_ADDRESS = [
  { windowMs: CODE_RETENTION_MS, maxCodeCount: 20 },
  { windowMs: 15 * MINUTE_MS, maxCodeCount: 5 },
];

/** Keyed, because a plain hash of six digits is trivial to reverse. */
function hashCode(
  { settings }: ServerContext,
  email: string,
  code: string
): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`${email}:${code}`)
    .digest('hex');
}

function assertWithinLimits(
  newestFirstCodes: SignInCodeRow[],
  now: Date
): void {
  // A clock that was set back must not lock the address out until it catches up.
  const pastCodes = newestFirstCodes.filter(
    code => code.createdAt.getTime() <= now.getTime() + MAX_CLOCK_SKEW_MS
  );
  for (const { windowMs, maxCodeCount } of LIMITS_PER_ADDRESS) {
    const limitingCode = pastCodes[maxCodeCount - 1];
    const retryAfterMs = limitingCode
      ? limitingCode.createdAt.getTime() + windowMs - now.getTime()
      : 0;
    if (retryAfterMs > 0) {
      const message = translate('errors.tooManyCodes', {
        minutes: Math.ceil(retryAfterMs / MINUTE_MS),
      });
      throw new RequestError(429, 'too_many_codes', message, { retryAfterMs });
    }
  }
}

export async function sendSignInCode(
  context: ServerContext,
  email: string
): Promise<void> {
  const { db, mail, logger } = context;
  const now = context.clock.now();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );

  const codeId = await db.transaction(async trx => {
    await acquireAdvisoryLock(trx, `sign-in:${email}`);
    assertWithinLimits(
      await listCodesSince(
        trx,
        email,
        new Date(now.getTime() - CODE_RETENTION_MS)
      ),
      now
    );
    return insertCode(trx, email, {
      codeHash: hashCode(context, email, code),
      attemptsLeft: MAX_ATTEMPTS,
      createdAt: now,
    });
  });

  try {
    await mail!.sendMessage({
      to: email,
      subject: translate('mail.signInSubject'),
      text: translate('mail.signInText', {
        code,
        minutes: SIGN_IN_CODE_VALID_MINUTES,
      }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    logger.error(
      { errorCode: (error as { code?: string }).code },
      'sign-in email failed'
    );
    await deleteCode(db, codeId);
    throw new RequestError(
      503,
      'mail_unavailable',
      translate('errors.mailUnavailable')
    );
  }
}

export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string
): Promise<void> {
  const validSince = new Date(
    context.clock.now().getTime() - SIGN_IN_CODE_VALID_MINUTES * MINUTE_MS
  );

  // The transaction returns instead of throwing, so that a failed attempt commits.
  const isRedeemed = await context.db.transaction(async trx => {
    await acquireAdvisoryLock(trx, `sign-in:${email}`);
    const [newestCode] = await listCodesSince(trx, email, validSince);
    if (!newestCode || newestCode.attemptsLeft === 0) return false;

    const isMatch = newestCode.codeHash === hashCode(context, email, code);
    await updateAttemptsLeft(
      trx,
      newestCode.id,
      isMatch ? 0 : newestCode.attemptsLeft - 1
    );
    return isMatch;
  });
  if (!isRedeemed)
    throw createFieldError('code', translate('errors.wrongCode'), 'wrong_code');
}
