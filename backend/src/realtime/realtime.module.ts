import { Global, Module } from '@nestjs/common';
import { Events } from './events.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { Watches } from './watches.js';

@Global()
@Module({ providers: [Events, RealtimeGateway, Watches], exports: [Events, Watches] })
export class RealtimeModule {}
