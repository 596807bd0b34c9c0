// The structured logger. Errors are reduced to fields that hold no user data.

import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { BaseSettings } from './settings';

function serialiseError(error: Error & { code?: string }): object {
  const { name: type, code, message, stack = '' } = error;
  const frames = stack.split('\n').filter(line => line.startsWith('    at '));
  // PostgreSQL quotes the offending values in `message` and `detail`.
  if (error instanceof pg.DatabaseError) {
    const { routine, table, column, constraint } = error;
    return {
      type: 'DatabaseError',
      code,
      routine,
      table,
      column,
      constraint,
      frames,
    };
  }
  return { type, code, message, frames };
}

export function createLogger(
  level: BaseSettings['LOG_LEVEL'],
  destination?: DestinationStream
): Logger {
  // `debug` keeps pino's own serializer, with whole messages.
  const serializers: Record<string, typeof serialiseError> =
    level === 'debug' ? {} : { err: serialiseError };
  return pino({ level, serializers }, destination);
}
