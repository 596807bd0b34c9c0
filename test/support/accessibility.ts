// Scans a page with axe.

import axe from 'axe-core';
import type { Page } from 'playwright-core';

const REPORTED_IMPACTS = ['serious', 'critical'];

/** Returns one line per element with a serious or critical violation. */
export async function findAccessibilityViolations(page: Page) {
  if (!(await page.evaluate('"axe" in window')))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'], iframes: false })"
  );
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
}
