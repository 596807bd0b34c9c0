// Joins a test server, a preview build and Chromium, and tracks the open apps.

import { setDevClock } from '../../dev/heldClock';
import { openAppInBrowser, type AppDriver, type AppOptions } from './appDriver';
import { launchChromium } from './chromium';
import { servePreview } from './previewServer';
import type { startTestServer } from './testServer';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startAppEnvironment(
  server: TestServer,
  buildDirectory: string
) {
  const [preview, browser] = await Promise.all([
    servePreview(buildDirectory, server.url),
    launchChromium(),
  ]);
  const openApps: AppDriver[] = [];

  return {
    server,

    async openApp(options?: AppOptions) {
      const app = await openAppInBrowser(browser, preview.url, options);
      openApps.push(app);
      return app;
    },

    /** Holds the clock, or releases it with null, and waits for every open app to follow. */
    async setClock(now: string | null) {
      await setDevClock(server.context, now);
      const heldInstant = server.clock.heldAt?.toISOString() ?? '';
      for (const { page } of openApps.filter(app => !app.page.isClosed())) {
        await page
          .locator(`html[data-held-instant="${heldInstant}"]`)
          .waitFor();
      }
    },

    /** Returns the problems that the closed apps recorded. */
    async closeApps() {
      const apps = openApps.splice(0);
      const problems = apps.flatMap(app => app.problems);
      await Promise.all(
        apps.filter(app => !app.page.isClosed()).map(app => app.close())
      );
      return problems;
    },

    async stop() {
      await browser.close();
      await preview.stop();
    },
  };
}

export type AppEnvironment = Awaited<ReturnType<typeof startAppEnvironment>>;
