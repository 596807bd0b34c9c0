// Joins a test server, a preview build and Chromium, and tracks the open apps.

import { DAY_MS } from '@wayover/shared';

import { setDevClock } from '../../dev/heldClock';
import { openAppInBrowser, type AppDriver, type AppOptions } from './appDriver';
import { launchChromium } from './chromium';
import { servePreview } from './previewServer';
import type { startTestServer } from './testServer';
import { buildReport } from './waitInputs';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface EnvironmentOptions {
  chromiumArguments?: string[];
  appDefaults?: AppOptions;
}

export async function startAppEnvironment(
  server: TestServer,
  buildDirectory: string,
  { chromiumArguments, appDefaults }: EnvironmentOptions = {}
) {
  const [preview, browser] = await Promise.all([
    servePreview(buildDirectory, server.url),
    launchChromium(chromiumArguments),
  ]);
  const startMs = server.clock.now().getTime();
  const openApps: AppDriver[] = [];

  /** Holds the clock, or releases it with null, and waits for every open app to follow. */
  async function setClock(now: string | null) {
    await setDevClock(server.context, now);
    const heldInstant = server.clock.heldAt?.toISOString() ?? '';
    for (const { page } of openApps.filter(app => !app.page.isClosed()))
      await page.locator(`html[data-held-instant="${heldInstant}"]`).waitFor();
  }

  return {
    server,

    async openApp(options?: AppOptions) {
      const app = await openAppInBrowser(browser, preview.url, {
        ...appDefaults,
        ...options,
      });
      openApps.push(app);
      return app;
    },

    setClock,

    advanceClock: (durationMs: number) =>
      setClock(
        new Date(server.clock.now().getTime() + durationMs).toISOString()
      ),

    /** Moves to the starting time of day on a later date, so that every wait has expired. */
    advanceToLaterDay() {
      const elapsedDays = Math.ceil(
        (server.clock.now().getTime() - startMs) / DAY_MS
      );
      return setClock(
        new Date(startMs + (elapsedDays + 1) * DAY_MS).toISOString()
      );
    },

    /** Posts a report as a new user. `overrides` are those of `buildReport`. */
    async postReport(overrides = {}) {
      const { api } = await server.signIn();
      await api
        .post('/v1/reports')
        .send(buildReport(server.clock.now(), overrides))
        .expect(201);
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
