import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { API_DOCS_PATH, renderApiDocs } from '../apiDocs/renderApiDocs';

test('docs/api.md equals the output of `npm run docs:api`', async () => {
  expect(await readFile(API_DOCS_PATH, 'utf8')).toBe(await renderApiDocs());
});
