// Renders docs/api.md from the shared contracts.

import { endpoints, type Endpoint } from '@wayover/shared';
import { format } from 'prettier';

import { describeSchema } from './describeSchema';

export const API_DOCS_PATH = 'docs/api.md';

const INTRODUCTION = `# API

Generated from \`packages/shared/src/contracts/\` by \`npm run docs:api\`.

Bodies are JSON of at most 64 kB unless an endpoint says otherwise. A token goes in \`Authorization: Bearer\`. A \`date-time\` is ISO 8601 with an offset, and a \`date\` is \`YYYY-MM-DD\`. JSON reads carry an \`ETag\` and answer \`If-None-Match\` with 304. Every response has \`X-Server-Time\` in epoch milliseconds.

| Access | Who may call |
| --- | --- |
| public | Anyone |
| optional | Anyone; a valid token personalises the answer |
| user | A signed-in user; otherwise 401 |
| premium | A user with an active plan; otherwise 403 \`plan_required\` |
| moderator | A user with the role; otherwise 403 |

An error is \`{ error: { code, message, fields?, details? } }\`, and its message is fit to show to a driver.

| Status | Meaning |
| --- | --- |
| 404 | No such route or record |
| 409 | The id is taken by other content, or the record changed meanwhile |
| 413 | The body is past its limit |
| 422 | A field is invalid; \`fields\` names each one |
| 429 | A rate limit; see \`Retry-After\` |
| 503 | The database, mail server or store is away; retry |
`;

function renderEndpoint(endpoint: Endpoint): string {
  const {
    method,
    path,
    summary,
    access,
    status = 200,
    params,
    query,
    body,
    response,
  } = endpoint;
  const facts = [
    `Access: ${access}`,
    params && `Path: \`${describeSchema(params, 'input')}\``,
    query && `Query: \`${describeSchema(query, 'input')}\``,
    body && `Body: \`${describeSchema(body, 'input')}\``,
    response
      ? `Response ${status}: \`${describeSchema(response, 'output')}\``
      : `Response ${status}`,
  ];
  const list = facts
    .filter(Boolean)
    .map(fact => `- ${fact}`)
    .join('\n');
  return `## ${method.toUpperCase()} ${path}\n\n${summary}\n\n${list}\n`;
}

export function renderApiDocs(): Promise<string> {
  const sortedEndpoints = Object.values<Endpoint>(endpoints).toSorted((a, b) =>
    a.path.localeCompare(b.path, 'en')
  );
  return format(
    [INTRODUCTION, ...sortedEndpoints.map(renderEndpoint)].join('\n'),
    { parser: 'markdown' }
  );
}
