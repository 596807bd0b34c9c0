// `npm run docs:api`: rewrites docs/api.md.

import { writeFile } from 'node:fs/promises';

import { API_DOCS_PATH, renderApiDocs } from './apiDocs/renderApiDocs';

await writeFile(API_DOCS_PATH, await renderApiDocs());
