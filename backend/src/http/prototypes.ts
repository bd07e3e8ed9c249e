import { IncomingMessage, ServerResponse } from 'node:http';
import type { NestExpressApplication } from '@nestjs/platform-express';

/**
 * Express swaps the prototype of every request and response, which slows all code that touches
 * them. When Node creates them with that prototype already, the swap changes nothing.
 */
export function presetPrototypes(app: NestExpressApplication): void {
  const express = app.getHttpAdapter().getInstance();
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  express.request = Object.setPrototypeOf(Request.prototype, express.request);
  express.response = Object.setPrototypeOf(Response.prototype, express.response);

  // These are options of `createServer`, which Nest has already called without them.
  const server = app.getHttpServer();
  for (const option of Object.getOwnPropertySymbols(server)) {
    if (Reflect.get(server, option) === IncomingMessage) Reflect.set(server, option, Request);
    if (Reflect.get(server, option) === ServerResponse) Reflect.set(server, option, Response);
  }
}
