import { Global, Module } from '@nestjs/common';
import { LocalPushChannel, PushChannel } from './push-channel.js';

@Global()
@Module({
  providers: [{ provide: PushChannel, useClass: LocalPushChannel }],
  exports: [PushChannel],
})
export class NotificationsModule {}
