// An error whose message tells the operator what to fix. Entry points print it
// without a stack trace.

export class SetupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
