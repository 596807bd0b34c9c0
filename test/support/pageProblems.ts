// Records what must never happen in a journey: an uncaught exception, a console
// error or warning, or a request to another origin.

import type { BrowserContext, ConsoleMessage } from 'playwright-core';

/** Chromium itself logs every refused or failed request, expected or not. */
function isApiFailureLog(message: ConsoleMessage) {
  return (
    message.text().startsWith('Failed to load resource') &&
    /\/(v1|dev|health)\b/.test(message.location().url)
  );
}

/** Reanimated notes the setting that every test turns on. */
function isReducedMotionNotice(message: ConsoleMessage) {
  return message.text().startsWith('[Reanimated] Reduced motion setting');
}

function isProblem(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isApiFailureLog(message) &&
    !isReducedMotionNotice(message)
  );
}

/** Replaces the listeners and the route of the previous app in `context`. */
export async function recordPageProblems(
  context: BrowserContext,
  previewUrl: string
) {
  context.removeAllListeners('weberror').removeAllListeners('console');
  await context.unrouteAll();

  const problems: string[] = [];
  context.on('weberror', webError =>
    problems.push(`Uncaught: ${webError.error().stack}`)
  );
  context.on('console', message => {
    if (isProblem(message))
      problems.push(`Console ${message.type()}: ${message.text()}`);
  });
  await context.route(new RegExp(`^(?!${previewUrl}/)https?:`), route => {
    problems.push(`Request to another origin: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
