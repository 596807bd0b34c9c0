// Sending, listing and withdrawing reports and queue readings.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { listOwnInputs, withdrawInput } from '../services/waits/ownInputs';
import {
  presentOwnReading,
  presentOwnReport,
} from '../services/waits/presentInputs';
import { submitReading, submitReport } from '../services/waits/submissions';
import { defineRoute, type Route } from './support/route';

export function createReportRoutes(context: ServerContext): Route[] {
  return [
    defineRoute(
      endpoints.createReport,
      async ({ principal, body, response }) => {
        const result = await submitReport(context, principal.userId, body);
        if (result.isResent) response.status(200);
        return {
          report: presentOwnReport(result.row),
          estimate: result.estimate,
        };
      }
    ),
    defineRoute(
      endpoints.createReading,
      async ({ principal, body, response }) => {
        const result = await submitReading(context, principal.userId, body);
        if (result.isResent) response.status(200);
        return {
          reading: presentOwnReading(result.row),
          estimate: result.estimate,
        };
      }
    ),
    defineRoute(endpoints.listOwnInputs, ({ principal }) =>
      listOwnInputs(context, principal.userId)
    ),
    defineRoute(endpoints.withdrawReport, ({ principal, params }) =>
      withdrawInput(context, principal.userId, 'report', params.id)
    ),
    defineRoute(endpoints.withdrawReading, ({ principal, params }) =>
      withdrawInput(context, principal.userId, 'reading', params.id)
    ),
  ];
}
