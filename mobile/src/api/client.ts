import { type Endpoint, problemCode, type ReplyOf } from '@sekka/contract';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import type { z } from 'zod';
import { endSession, useSession } from '../storage/session';
import { apiUrl } from './address';
import { recheckConnection } from './connection';
import { ApiFailure } from './failure';

const http = axios.create({ baseURL: apiUrl, timeout: 15_000 });

type PathParams<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

/** The path's parameters by name, beside `query` and `body` where the endpoint takes them. */
export type Args<E extends Endpoint> = object &
  PathParams<E['path']> &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown);

export type CallOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'headers' | 'timeout' | 'onUploadProgress' | 'responseType' | 'data'
>;

export function authHeaders(): { Authorization?: string } {
  const token = useSession.getState().saved?.token;
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Calls a contract endpoint. Throws an `ApiFailure`; a 401 also ends the session. */
export async function call<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const { query, body, ...params } = args as Record<string, unknown>;
  const auth = authHeaders();
  try {
    const { data } = await http.request<ReplyOf<E>>({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(String(params[name])),
      ),
      params: query,
      data: body,
      ...options,
      headers: { ...auth, ...options.headers },
    });
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const failure = ApiFailure.from(error);
    if (failure.isTransient) recheckConnection();
    // A late answer to an earlier session must not end this one.
    const sameSession = auth.Authorization && auth.Authorization === authHeaders().Authorization;
    if (failure.status === 401 && sameSession) await endSession(problemCode(failure.code));
    throw failure;
  }
}
