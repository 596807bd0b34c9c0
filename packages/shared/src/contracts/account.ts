// Contracts for sign-in by emailed code and for the user's own profile.

import { z } from 'zod';

import { errors } from '../messages/en/errors';
import { defineEndpoint } from './endpoint';
import { entitlementSchema } from './plans';
import {
  createTextSchema,
  currencyCodeSchema,
  instantSchema,
  timeZoneSchema,
  uuidSchema,
} from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALID_MINUTES = 10;
const MAX_DISPLAY_NAME_LENGTH = 40;
export const DEFAULT_REMINDER_LEAD_DAYS = 7;
export const MAX_REMINDER_LEAD_DAYS = 60;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, errors.invalidEmail)
  .regex(z.regexes.html5Email, errors.invalidEmail)
  .regex(/@.+\./, errors.invalidEmail);

/** Accepts a code pasted with spaces or a hyphen, such as "123 456". */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), errors.malformedCode);

const passportTypeSchema = z.enum(['schengen', 'other']);
export const roleSchema = z.enum(['user', 'moderator']);

export const profileSchema = z.object({
  /** Empty until the user chooses one. */
  displayName: createTextSchema(
    MAX_DISPLAY_NAME_LENGTH,
    errors.displayNameTooLong
  ).trim(),
  homeCurrency: currencyCodeSchema,
  passportType: passportTypeSchema,
  reminderLeadDays: z.int().min(0).max(MAX_REMINDER_LEAD_DAYS),
  /** Decides the local day and hour of Schengen reminders. */
  timeZone: timeZoneSchema,
});

const userSchema = profileSchema.extend({
  id: uuidSchema,
  email: z.string(),
  role: roleSchema,
  createdAt: instantSchema,
});

const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type PassportType = z.infer<typeof passportTypeSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  requestSignInCode: defineEndpoint({
    method: 'post',
    path: '/v1/auth/codes',
    summary:
      'Email a sign-in code. The reply is the same whether or not the account exists.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    status: 202,
  }),
  signIn: defineEndpoint({
    method: 'post',
    path: '/v1/auth/tokens',
    summary:
      'Exchange a code for a bearer token. `profile` applies only to a new account.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      profile: profileSchema.partial().optional(),
    }),
    response: sessionSchema.extend({ entitlement: entitlementSchema }),
  }),
  signOut: defineEndpoint({
    method: 'delete',
    path: '/v1/auth/tokens/current',
    summary: 'Revoke the token that the request carries.',
    access: 'user',
    status: 204,
  }),
  getAccount: defineEndpoint({
    method: 'get',
    path: '/v1/account',
    summary:
      'Read the user, with a token for the same sign-in that carries the current role claim.',
    access: 'user',
    response: sessionSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'patch',
    path: '/v1/account',
    summary: 'Change the given profile fields.',
    access: 'user',
    body: profileSchema.partial(),
    response: z.object({ user: userSchema }),
  }),
};
