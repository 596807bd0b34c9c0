// Reads, updates and locks users.

import {
  ACCOUNT_DELETED_CODE,
  emailSchema,
  type Role,
  type User,
} from '@wayover/shared';

import { SetupError } from '../../config/setupError';
import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import {
  findUser,
  lockUserRow,
  updateUserRole,
  type LockedUser,
} from '../../db/users';
import { RequestError } from '../support/requestError';
import { translate } from '../support/translate';
import { publishAccessChange } from './principal';

function createAccountDeletedError(): RequestError {
  return new RequestError(
    401,
    ACCOUNT_DELETED_CODE,
    translate('community.account.deleted')
  );
}

export async function getUser(
  { db }: ServiceContext,
  userId: string
): Promise<User> {
  const user = await findUser(db, { id: userId });
  if (!user) throw createAccountDeletedError();
  return user;
}

/** For operator commands: accepts `email` as typed. */
export async function getUserByEmail(
  { db }: ServiceContext,
  email: string
): Promise<User> {
  const parsedEmail = emailSchema.safeParse(email);
  const user =
    parsedEmail.success && (await findUser(db, { email: parsedEmail.data }));
  if (!user)
    throw new SetupError(
      `No account has the email "${email}". The user must sign in once first.`
    );
  return user;
}

export async function setUserRole(
  context: ServiceContext,
  userId: string,
  role: Role
): Promise<void> {
  await context.db.transaction(async trx => {
    await updateUserRole(trx, userId, role);
    await publishAccessChange(context, trx, userId);
  });
}

/**
 * Serialises one user's writes. Take this lock before any other, and check
 * limits in a later statement, which then sees earlier writers' commits.
 */
export async function lockUser(
  trx: Transaction,
  userId: string
): Promise<LockedUser> {
  const user = await lockUserRow(trx, userId);
  if (!user) throw createAccountDeletedError();
  return user;
}

/** As `lockUser`, for writes that others see: refuses a suspended account. */
export async function lockAuthor(
  trx: Transaction,
  userId: string
): Promise<void> {
  const { isSuspended } = await lockUser(trx, userId);
  if (isSuspended)
    throw new RequestError(
      403,
      'account_suspended',
      translate('errors.accountSuspended')
    );
}
