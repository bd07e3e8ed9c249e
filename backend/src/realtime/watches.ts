import { Injectable } from '@nestjs/common';
import { watchMessage } from '@sekka/contract';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { rooms } from './events.js';

interface Watch<Message> {
  schema: z.ZodType<Message>;
  room: (id: string) => string;
  /** The ids to follow from now on. It throws for a record that the person may not read. */
  allowedIds: (message: Message, userId: string) => string[] | Promise<string[]>;
}

type Follow = (socket: Socket, message: unknown, userId: string) => Promise<void>;

/** The socket messages that choose what to follow. Each replaces the last one of its name. */
@Injectable()
export class Watches {
  readonly byMessage = new Map<string, Follow>();

  constructor() {
    // Anyone may watch a trip: its room carries only what the public card shows.
    this.add('watch', {
      schema: watchMessage,
      room: rooms.trip,
      allowedIds: ({ tripIds }) => tripIds,
    });
  }

  add<Message>(name: string, { schema, room, allowedIds }: Watch<Message>): void {
    this.byMessage.set(name, async (socket, message, userId) => {
      const parsed = schema.safeParse(message);
      if (!parsed.success) throw ApiError.fromIssues(parsed.error.issues);
      const wanted = new Set((await allowedIds(parsed.data, userId)).map(room));
      const dropped = [...socket.rooms].filter(
        (each) => each.startsWith(room('')) && !wanted.has(each),
      );
      await Promise.all([...dropped.map((each) => socket.leave(each)), socket.join([...wanted])]);
    });
  }
}
