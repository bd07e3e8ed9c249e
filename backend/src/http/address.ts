import type { IncomingMessage, Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { HttpAdapterHost } from '@nestjs/core';
import type { Express, Request } from 'express';

export function listeningUrl(server: Server): string {
  const { address, family, port } = server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** The caller's address under TRUST_PROXY, for a request that did not pass through Express. */
export function forwardedAddress(
  { httpAdapter }: HttpAdapterHost,
  { headers, socket }: IncomingMessage,
): string | undefined {
  const { request } = httpAdapter.getInstance<Express>();
  return (
    Object.create(request, { headers: { value: headers }, socket: { value: socket } }) as Request
  ).ip;
}
