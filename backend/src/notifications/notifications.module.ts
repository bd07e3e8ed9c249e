import { Global, Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller.js';
import { LocalPushChannel, PushChannel } from './push-channel.js';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [{ provide: PushChannel, useClass: LocalPushChannel }],
  exports: [PushChannel],
})
export class NotificationsModule {}
