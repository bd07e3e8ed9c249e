import { Global, Module } from '@nestjs/common';
import { Events } from './events.js';
import { RealtimeGateway } from './realtime.gateway.js';

@Global()
@Module({ providers: [Events, RealtimeGateway], exports: [Events] })
export class RealtimeModule {}
