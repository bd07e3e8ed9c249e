import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Endpoint } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { ENDPOINT } from '../common/route.js';
import { RateLimits } from '../limits/rate-limits.js';
import { bearerToken, type CallerRequest } from './caller.js';
import { Sessions } from './sessions.js';

/** Applies each endpoint's `access` and the request limits. A route without one needs a session. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly limits: RateLimits,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const access = this.reflector.get<Endpoint | undefined>(ENDPOINT, context.getHandler())?.access;
    await this.limits.spend('address', request.ip);
    if (access === 'anyone') return true;

    const token = bearerToken(request.headers);
    const caller = token === undefined ? null : await this.sessions.find(token);
    request.caller = caller;
    if (access === 'optional') return true;

    if (caller === null) throw new ApiError('unauthenticated');
    await this.limits.spend('account', caller.user.id);
    if (access === 'reviewer' && !caller.isReviewer) throw new ApiError('forbidden');
    return true;
  }
}
