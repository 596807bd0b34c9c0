// Makes API routes fail, hang or lose their response for one page. A route is a
// path glob with an optional method: 'POST /v1/reports', '/v1/crossings/*/trends'.
// Each function resolves with the function that restores the route.

import type { Page, Route } from 'playwright-core';

type RouteHandler = (route: Route) => unknown;

async function interceptRoute(
  page: Page,
  routePattern: string,
  handle: RouteHandler
) {
  const [pathGlob, method] = routePattern.split(' ').reverse();
  const urlGlob = `**${pathGlob}{,?**}`;
  let isActive = true;
  // The route stays registered: removing it would resume its pending requests.
  await page.route(urlGlob, route =>
    isActive && (!method || route.request().method() === method)
      ? handle(route)
      : route.fallback()
  );
  return () => {
    isActive = false;
  };
}

export function createApiFaults(page: Page) {
  return {
    /** Answers with an API error; the server receives nothing. */
    failRoute: (
      routePattern: string,
      {
        status = 503,
        code = 'unavailable',
        message = 'Wayover is unavailable right now.',
      } = {}
    ) =>
      interceptRoute(page, routePattern, route =>
        route.fulfill({ status, json: { error: { code, message } } })
      ),

    /** Fails with a network error; the server receives nothing. */
    dropRequests: (routePattern: string) =>
      interceptRoute(page, routePattern, route => route.abort()),

    /** Fails with a network error after the server has handled the request. */
    dropResponses: (routePattern: string) =>
      interceptRoute(page, routePattern, async route => {
        await route.fetch();
        await route.abort();
      }),

    /** Keeps requests pending until the route is restored. */
    async holdRoute(routePattern: string) {
      const pendingRoutes: Route[] = [];
      const restore = await interceptRoute(page, routePattern, route =>
        pendingRoutes.push(route)
      );
      return async () => {
        restore();
        await Promise.all(
          pendingRoutes.splice(0).map(route => route.continue())
        );
      };
    },
  };
}
