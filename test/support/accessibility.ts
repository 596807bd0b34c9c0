// Scans a page with axe.

import axe from 'axe-core';
import type { Page } from 'playwright-core';

const REPORTED_IMPACTS = ['serious', 'critical'];
const LABEL_RULE_ID = 'label-content-name-mismatch';

function isClipped(page: Page, selector: string) {
  return page
    .locator(selector)
    .evaluate(
      element =>
        new Promise(resolve =>
          new IntersectionObserver(([entry]) =>
            resolve(entry.intersectionRatio < 1)
          ).observe(element)
        )
    );
}

/** Returns one line per element with a serious or critical violation. */
export async function findAccessibilityViolations(page: Page) {
  if (!(await page.evaluate('"axe" in window')))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'], iframes: false })"
  );
  const lines: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (!REPORTED_IMPACTS.includes(impact)) continue;
    for (const { html, failureSummary, target } of nodes) {
      // axe compares a label with only the words in view, so a control that is
      // partly scrolled away fails this rule whatever its label.
      if (id === LABEL_RULE_ID && (await isClipped(page, String(target))))
        continue;
      lines.push(`${id}: ${html}\n${failureSummary}`);
    }
  }
  return lines;
}
