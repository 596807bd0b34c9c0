// Adapts a zod schema to a commander argument parser.

import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** `expectation` completes the sentence "Expected …". */
export function createArgumentParser<T>(
  schema: z.ZodType<T>,
  expectation: string
): (text: string) => T {
  return text => {
    const result = schema.safeParse(text.trim());
    if (!result.success)
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}
