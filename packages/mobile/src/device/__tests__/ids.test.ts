// The id generator against the server's own UUID rule.

import { uuidSchema } from '@wayover/shared';

import { idGenerator } from '../ids';

const ids = Array.from({ length: 1000 }, idGenerator.createUuid);

test('creates UUIDs that the API accepts', () => {
  expect(ids.filter(id => !uuidSchema.safeParse(id).success)).toEqual([]);
});

test('creates distinct UUIDs', () => {
  expect(new Set(ids).size).toBe(ids.length);
});
