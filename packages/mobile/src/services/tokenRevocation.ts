// Revokes the tokens of ended sessions. Signing out works offline, so a token
// stays in the keychain, unused otherwise, until the server has revoked it.

import type { ApiError } from '../helpers/apiError';
import { logError } from '../helpers/logError';
import type { SecretStore } from '../ports/secrets';
import type { ApiClient } from './http/apiClient';

const SECRET_KEY = 'pendingRevocations.v1';

async function readPendingTokens(secrets: SecretStore): Promise<string[]> {
  return JSON.parse((await secrets.getSecret(SECRET_KEY)) ?? '[]');
}

export async function addPendingRevocation(
  secrets: SecretStore,
  token: string
): Promise<void> {
  const tokens = await readPendingTokens(secrets);
  await secrets.setSecret(SECRET_KEY, JSON.stringify([...tokens, token]));
}

async function revokeToken(
  api: ApiClient,
  secrets: SecretStore,
  token: string
): Promise<void> {
  try {
    await api.withToken(token).call('signOut', {});
  } catch (error) {
    if ((error as ApiError).isTransient) return;
  }
  const tokens = await readPendingTokens(secrets);
  await secrets.setSecret(
    SECRET_KEY,
    JSON.stringify(tokens.filter(other => other !== token))
  );
}

/** Never rejects. */
export async function revokePendingTokens(
  api: ApiClient,
  secrets: SecretStore
): Promise<void> {
  try {
    for (const token of await readPendingTokens(secrets))
      await revokeToken(api, secrets, token);
  } catch (error) {
    logError(error);
  }
}
