// Renders a legal document of the shared catalogue as a web page.

import { hash } from 'node:crypto';

import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@wayover/shared';

import { translate } from '../support/translate';

const STYLESHEET = `
:root { color-scheme: light dark; }
body { max-width: 40rem; margin: 0 auto; padding: 2rem 1rem; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -0.03em; }
h2 { margin: 2rem 0 0; font-size: 1.15rem; }
p { margin: 0.5rem 0; }
header { font-weight: 700; }
nav { margin-top: 2rem; border-top: 1px solid GrayText; }
nav a { display: inline-block; padding: 0.75rem 1rem 0.75rem 0; }
`;

export const LEGAL_PAGE_POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`;

/** `contactEmail` must be a validated address, which cannot contain `<`, `&` or `"`. */
export function renderLegalPage(
  name: LegalDocumentName,
  contactEmail: string
): string {
  const { title, summary, sections } = translate(`legal.${name}`, {
    returnObjects: true,
    contactEmail: `<a href="mailto:${contactEmail}">${contactEmail}</a>`,
  });
  const sectionElements = sections.map(
    ({ heading, body }) =>
      `<h2>${heading}</h2><p>${body.replaceAll('\n\n', '</p><p>')}</p>`
  );
  const linkElements = LEGAL_DOCUMENTS.filter(other => other !== name).map(
    other =>
      `<a href="/legal/${other}">${translate(`legal.${other}.title`)}</a>`
  );

  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Wayover</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>Wayover</header>
<main><h1>${title}</h1><p>${summary}</p>${sectionElements.join('\n')}</main>
<nav>${linkElements.join('\n')}</nav>
</body>
</html>`;
}
