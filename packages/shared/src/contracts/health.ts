// The contract of the load balancer's health check.

import { z } from 'zod';

import { defineEndpoint } from './endpoint';

export const healthEndpoints = {
  getHealth: defineEndpoint({
    method: 'get',
    path: '/health',
    summary: '200 when the database answers, otherwise 503.',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
