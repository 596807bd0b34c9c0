// Queries on the users table.

import type { Profile, Role, User } from '@wayover/shared';

import type { Database, Transaction } from './connection';

type UserRow = Omit<User, 'createdAt'> & { createdAt: Date };

const USER_COLUMNS = [
  'id',
  'email',
  'role',
  'display_name as displayName',
  'home_currency as homeCurrency',
  'passport_type as passportType',
  'reminder_lead_days as reminderLeadDays',
  'time_zone as timeZone',
  'created_at as createdAt',
];

function mapUserRow(row: UserRow): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Knex skips undefined values in an update and uses the default in an insert. */
function mapProfileToColumns(profile: Partial<Profile>): object {
  return {
    display_name: profile.displayName,
    home_currency: profile.homeCurrency,
    passport_type: profile.passportType,
    reminder_lead_days: profile.reminderLeadDays,
    time_zone: profile.timeZone,
  };
}

export async function findUser(
  db: Database,
  filter: { id: string } | { email: string }
): Promise<User | undefined> {
  const row: UserRow | undefined = await db('users')
    .where(filter)
    .first(USER_COLUMNS);
  return row && mapUserRow(row);
}

/** `profile` applies only when the user is created. */
export async function findOrCreateUser(
  db: Database,
  email: string,
  now: Date,
  profile: Partial<Profile> = {}
): Promise<User> {
  const [row] = await db('users')
    .insert({ email, created_at: now, ...mapProfileToColumns(profile) })
    .onConflict('email')
    .merge(['email'])
    .returning(USER_COLUMNS);
  return mapUserRow(row);
}

export async function updateUserProfile(
  db: Database,
  userId: string,
  profile: Partial<Profile>
): Promise<void> {
  await db('users').where({ id: userId }).update(mapProfileToColumns(profile));
}

export async function updateUserRole(
  db: Database,
  userId: string,
  role: Role
): Promise<void> {
  await db('users').where({ id: userId }).update({ role });
}

export interface LockedUser {
  isSuspended: boolean;
}

export async function lockUserRow(
  trx: Transaction,
  userId: string
): Promise<LockedUser | undefined> {
  const row = await trx('users')
    .where({ id: userId })
    .forNoKeyUpdate()
    .first('suspended_at');
  return row && { isSuspended: row.suspended_at !== null };
}
