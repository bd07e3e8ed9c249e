import type { z } from 'zod';

/** One HTTP call. The server routes, validates and documents from it; the app calls through it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  /** `optional` is open to all, but recognises a session when one is sent. */
  access: 'anyone' | 'optional' | 'member' | 'reviewer';
  /** 200 when left out, or 204 where there is no `reply`. */
  status?: number;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body comes as the fields of a multipart form. Any other is JSON. */
  multipart?: true;
  reply?: z.ZodType;
}

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : undefined;

/** The query or body as the server's handler gets it, after validation. */
export type QueryOf<E extends { query: z.ZodType }> = z.output<E['query']>;
export type BodyOf<E extends { body: z.ZodType }> = z.output<E['body']>;
