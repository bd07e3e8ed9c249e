import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { CallerRequest } from '../auth/caller.js';
import { found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { RegionService } from '../region/region.service.js';
import { requireMayDrive } from '../users/standing.js';

/** Runs before the body is checked, so that nobody mends a form only to be told to verify first. */
@Injectable()
export class PublisherGuard implements CanActivate {
  constructor(
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const { method, body, caller } = context.switchToHttp().getRequest<CallerRequest>();
    const { draft = method !== 'POST' } = Object(body) as { draft?: unknown };
    if (draft === false) requireMayDrive(found(caller).user, this.regions.dayOf(this.clock.now()));
    return true;
  }
}
