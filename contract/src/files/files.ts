import { z } from 'zod';
import { type Endpoint, problem } from '../core/index.js';

export const IMAGE_SIZES = ['full', 'thumb'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export const IMAGE_LIMITS = { bytes: 5 * 1024 * 1024, pixels: 50_000_000 } as const;

/** In pixels. A larger picture is scaled down, by the app before sending and by the server. */
export const LONGEST_SIDE: Record<ImageSize, number> = { full: 2000, thumb: 480 };

export const fileProblems = {
  not_an_image: problem(422, 'Choose a JPEG or PNG photo', 'اختر صورة بصيغة JPEG أو PNG'),
  damaged_image: problem(
    422,
    'This photo is damaged and cannot be read',
    'الصورة تالفة ولا يمكن قراءتها',
  ),
  unknown_photo: problem(
    422,
    'This is not one of your uploaded photos. Add it again',
    'هذه ليست من الصور التي رفعتها. أضفها مرة أخرى',
  ),
};

export const filesApi = {
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Upload a JPEG or PNG photo of up to 5 MB, as the multipart field "file"',
    access: 'member',
    status: 201,
    reply: z.object({ fileKey: z.uuid() }),
  },
  read: {
    method: 'GET',
    path: '/files/:key',
    summary: 'A photo as JPEG. A document only for its owner or a reviewer',
    access: 'optional',
    status: 200,
    query: z.object({ size: z.enum(IMAGE_SIZES).default('full') }),
  },
} as const satisfies Record<string, Endpoint>;
