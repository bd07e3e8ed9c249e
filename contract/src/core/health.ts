import { z } from 'zod';
import type { Endpoint } from './endpoint.js';

const reply = z.object({ status: z.literal('ok') });

export const healthApi = {
  ready: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database',
    access: 'anyone',
    reply,
  },
  live: {
    method: 'GET',
    path: '/health/live',
    summary: 'Whether the process is up',
    access: 'anyone',
    reply,
  },
} as const satisfies Record<string, Endpoint>;
