import { z } from 'zod';
import type { Endpoint } from '../core/index.js';

export const IMAGE_SIZES = ['full', 'thumb'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export const filesApi = {
  read: {
    method: 'GET',
    path: '/files/:key',
    summary: 'A photo as JPEG. A document only for its owner or a reviewer',
    access: 'optional',
    status: 200,
    query: z.object({ size: z.enum(IMAGE_SIZES).default('full') }),
  },
} as const satisfies Record<string, Endpoint>;
