import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { LIMITS } from '@sekka/contract';
import compression from 'compression';
import helmet from 'helmet';
import { ApiError } from '../common/api-error.js';
import type { Log } from '../common/log.js';
import { StartupError } from '../common/startup-error.js';
import { VERSION } from '../common/version.js';
import type { Settings } from '../settings/settings.js';
import { limitBodyDepth } from './body-depth.js';
import { ErrorFilter } from './error.filter.js';
import { refuseNestedQuery } from './flat-query.js';
import { presetPrototypes } from './prototypes.js';
import { requestLog } from './request-log.js';
import { answerUnreadableCalls } from './unreadable-calls.js';
import { serveWebApp } from './web-app.js';

function trustProxies(app: NestExpressApplication, setting: string): void {
  if (setting === 'off') return;
  try {
    app.set('trust proxy', /^\d+$/.test(setting) ? Number(setting) : setting);
  } catch {
    throw new StartupError('TRUST_PROXY must be off, a number of proxies, or their addresses.');
  }
}

function serveOpenApi(app: NestExpressApplication): void {
  const about = new DocumentBuilder().setTitle('Sekka').setVersion(VERSION).addBearerAuth().build();
  SwaggerModule.setup('api/docs', app, () => SwaggerModule.createDocument(app, about), {
    swaggerOptions: { validatorUrl: null },
  });
}

export function configureHttp(app: NestExpressApplication, settings: Settings, log: Log): void {
  presetPrototypes(app);
  answerUnreadableCalls(app.getHttpServer());
  trustProxies(app, settings.TRUST_PROXY);
  // Hashing each reply buys nothing: the app keeps its own cache.
  app.set('etag', false);
  app.use(requestLog(log));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          fontSrc: ["'self'", 'data:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: null,
        },
      },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
  app.enableCors({ exposedHeaders: ['retry-after', 'x-request-id'] });
  app.use(compression());
  serveWebApp(app);
  app.useBodyParser('json', { limit: LIMITS.jsonBytes });
  app.use(limitBodyDepth, refuseNestedQuery);
  app.setGlobalPrefix('api');
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: ApiError.fromIssues }));
  app.useGlobalFilters(new ErrorFilter(log));
  serveOpenApi(app);
}
