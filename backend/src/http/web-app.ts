import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import { packagePath } from '../common/paths.js';

const WEB_BUILD = packagePath('../mobile/dist/web');
const SERVER_PATH = /^\/(api|socket\.io)(\/|$)/i;
const HASHED_PATH = /^\/(_expo|assets)\//;

/** Serves the app's web build at `/`. Any other page is a deep link, and gets the app too. */
export function serveWebApp(app: NestExpressApplication): void {
  const hashed = { immutable: true, maxAge: '1y' };
  app.useStaticAssets(`${WEB_BUILD}/_expo`, { prefix: '/_expo', ...hashed });
  app.useStaticAssets(`${WEB_BUILD}/assets`, { prefix: '/assets', ...hashed });
  app.use((request: Request, response: Response, next: NextFunction): void => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || SERVER_PATH.test(request.path) || HASHED_PATH.test(request.path)) return next();
    const file = request.path === '/favicon.ico' ? 'favicon.ico' : 'index.html';
    response.sendFile(file, { root: WEB_BUILD, headers: { 'cache-control': 'no-cache' } });
  });
}
