// Encrypted storage for the session. It is empty after a reinstall.

export interface SecretStore {
  /** Resolves with null if the secret is missing or cannot be decrypted. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
