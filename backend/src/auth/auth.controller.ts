import { Body, Controller, Ip } from '@nestjs/common';
import {
  authApi,
  type BodyOf,
  CODE_RESEND_SECONDS,
  type ReplyOf,
  type User,
} from '@sekka/contract';
import { Route } from '../common/route.js';
import { RateLimits } from '../limits/rate-limits.js';
import { PushChannel } from '../notifications/push-channel.js';
import { presentUser } from '../users/user.view.js';
import { AuthService } from './auth.service.js';
import { type Caller, CurrentCaller } from './caller.js';
import { Pins } from './pins.js';

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly pins: Pins,
    private readonly limits: RateLimits,
    private readonly push: PushChannel,
  ) {}

  @Route(authApi.requestCode)
  async requestCode(
    @Body({ schema: authApi.requestCode.body }) body: BodyOf<typeof authApi.requestCode>,
    @Ip() address: string,
  ): Promise<ReplyOf<typeof authApi.requestCode>> {
    await this.limits.spend('smsByAddress', address);
    await this.auth.requestCode(body);
    return { resendAfter: CODE_RESEND_SECONDS };
  }

  @Route(authApi.verifyCode)
  verifyCode(
    @Body({ schema: authApi.verifyCode.body }) body: BodyOf<typeof authApi.verifyCode>,
  ): Promise<ReplyOf<typeof authApi.verifyCode>> {
    return this.auth.signIn(body);
  }

  @Route(authApi.setPin)
  async setPin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: authApi.setPin.body }) body: BodyOf<typeof authApi.setPin>,
  ): Promise<User> {
    return presentUser(await this.pins.set(caller, body), caller.isReviewer);
  }

  @Route(authApi.unlock)
  async unlock(
    @CurrentCaller() caller: Caller,
    @Body({ schema: authApi.unlock.body }) { pin }: BodyOf<typeof authApi.unlock>,
  ): Promise<User> {
    await this.pins.unlock(caller, pin);
    return presentUser(caller.user, caller.isReviewer);
  }

  @Route(authApi.signOut)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.auth.signOut(caller);
  }

  @Route(authApi.registerDevice)
  registerDevice(
    @CurrentCaller() caller: Caller,
    @Body({ schema: authApi.registerDevice.body }) body: BodyOf<typeof authApi.registerDevice>,
  ): Promise<void> {
    return this.push.register(caller, body);
  }
}
