// Generates the ids that make a resent write idempotent.

export interface IdGenerator {
  /** A version 4 UUID in lower case. */
  createUuid(): string;
}
