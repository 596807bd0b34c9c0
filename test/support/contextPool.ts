// Reuses browser contexts between tests. A context keeps one blank page open, so
// that its renderer, and the app's compiled code in it, outlive each app page.

import { isDeepStrictEqual } from 'node:util';

import type { Browser, BrowserContextOptions } from 'playwright-core';

/** The icon link prevents a request for /favicon.ico. */
const BLANK_DOCUMENT = '<link rel="icon" href="data:," />';

async function createPoolEntry(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions
) {
  const context = await browser.newContext(options);
  const blankPage = await context.newPage();
  await blankPage.route('**', route =>
    route.fulfill({ contentType: 'text/html', body: BLANK_DOCUMENT })
  );
  await blankPage.goto(previewUrl);
  return { context, options, blankPage };
}

type PoolEntry = Awaited<ReturnType<typeof createPoolEntry>>;

const idleEntriesByBrowser = new WeakMap<Browser, Set<PoolEntry>>();

/**
 * Returns a context that no other app uses, with no cookies and only
 * `storageItems` in its localStorage. Each `browser` serves one `previewUrl`.
 */
export async function acquireContext(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions,
  storageItems: Record<string, unknown>
) {
  const idleEntries = idleEntriesByBrowser.get(browser) ?? new Set();
  idleEntriesByBrowser.set(browser, idleEntries);
  const entry =
    [...idleEntries].find(idle => isDeepStrictEqual(idle.options, options)) ??
    (await createPoolEntry(browser, previewUrl, options));
  idleEntries.delete(entry);

  const { context, blankPage } = entry;
  await context.clearCookies();
  await blankPage.evaluate(items => {
    localStorage.clear();
    for (const [key, value] of Object.entries(items))
      localStorage.setItem(key, JSON.stringify(value));
  }, storageItems);

  return { context, release: () => idleEntries.add(entry) };
}
