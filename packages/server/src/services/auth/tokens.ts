// Signs and verifies bearer tokens. A token has no expiry of its own: it is
// valid while the session that it names is.

import type { Role } from '@wayover/shared';
import { jwtVerify, SignJWT } from 'jose';

export type TokenClaims = { sub: string; sid: string; role: Role };

const ALGORITHM = 'HS256';

export function signToken(
  secret: string,
  claims: TokenClaims
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(Buffer.from(secret));
}

/** Resolves with null for a malformed or forged `token`. */
export async function verifyToken(
  secret: string,
  token: string
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify<TokenClaims>(
      token,
      Buffer.from(secret),
      { algorithms: [ALGORITHM] }
    );
    return payload;
  } catch {
    return null;
  }
}
