import { Injectable, type OnModuleInit } from '@nestjs/common';
import { watchRequestMessage } from '@sekka/contract';
import { found } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { rooms } from '../realtime/events.js';
import { Watches } from '../realtime/watches.js';
import { RequestReader } from './request-reader.js';

/** Lets a socket follow the request that is on its screen, if its owner may read it. */
@Injectable()
export class RequestWatchers implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly reader: RequestReader,
    private readonly watches: Watches,
  ) {}

  onModuleInit(): void {
    this.watches.add('watchRequest', {
      schema: watchRequestMessage,
      room: rooms.request,
      allowedIds: async ({ requestId }, userId) => {
        if (requestId === null) return [];
        const viewer = found(await this.db.client.user.findUnique({ where: { id: userId } }));
        await this.reader.get(viewer, requestId);
        return [requestId];
      },
    });
  }
}
