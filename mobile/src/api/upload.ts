import type { Endpoint, ReplyOf } from '@sekka/contract';
import { jpegPart } from '../platform/formFile';
import { type Args, call } from './client';

// A photo on a slow connection needs longer than the usual 15 s.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Sends a local JPEG as `file`, beside the endpoint's body. Progress runs from 0 to 1. */
export async function upload<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  uri: string,
  onProgress: (share: number) => void,
): Promise<ReplyOf<E>> {
  const data = new FormData();
  const { body = {} } = args as { body?: Record<string, string | undefined> };
  for (const [name, value] of Object.entries(body)) if (value) data.append(name, value);
  data.append('file', await jpegPart(uri));
  return call(endpoint, args, {
    data,
    // Without it axios calls the form URL-encoded on a phone, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
