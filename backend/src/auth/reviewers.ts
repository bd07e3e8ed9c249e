import { Inject, Injectable } from '@nestjs/common';
import { normalisePhone } from '@sekka/contract';
import { StartupError } from '../common/startup-error.js';
import { RegionService } from '../region/region.service.js';
import { SETTINGS, type Settings } from '../settings/settings.js';

/** The role follows the setting and is not stored, so removing a number takes it away. */
@Injectable()
export class Reviewers {
  private readonly phones = new Set<string>();

  constructor(@Inject(SETTINGS) settings: Settings, { region }: RegionService) {
    const listed = (settings.REVIEWER_PHONES ?? '').split(/[,،]/).filter((each) => each.trim());
    for (const typed of listed) {
      const phone = normalisePhone(typed, region.country);
      if (phone === null) {
        throw new StartupError(`REVIEWER_PHONES holds "${typed.trim()}", not a mobile number.`);
      }
      this.add(phone);
    }
  }

  add(phone: string): void {
    this.phones.add(phone);
  }

  has(phone: string | null): boolean {
    return phone !== null && this.phones.has(phone);
  }
}
