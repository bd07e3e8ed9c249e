import { Controller, Query } from '@nestjs/common';
import { activityApi, type ActivityItem, type Page, type QueryOf } from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { BookingReader } from '../bookings/booking-reader.js';
import { Route } from '../common/route.js';
import { RequestReader } from '../requests/request-reader.js';

function marked<Kind extends ActivityItem['kind'], Item>(
  kind: Kind,
  { items, nextCursor }: Page<Item>,
): Page<Item & { kind: Kind }> {
  return { items: items.map((item) => ({ kind, ...item })), nextCursor };
}

@Controller()
export class ActivityController {
  constructor(
    private readonly bookings: BookingReader,
    private readonly requests: RequestReader,
  ) {}

  @Route(activityApi.list)
  async list(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: activityApi.list.query }) { tab, ...page }: QueryOf<typeof activityApi.list>,
  ): Promise<Page<ActivityItem>> {
    if (tab === 'requests') return marked('request', await this.requests.listOwn(user.id, page));
    if (tab === 'offers') return marked('offer', await this.requests.listOffers(user.id, page));
    return marked('booking', await this.bookings.list(user.id, tab, page));
  }
}
