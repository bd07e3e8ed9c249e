import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { Pins } from './pins.js';
import { Reviewers } from './reviewers.js';
import { Sessions } from './sessions.js';
import { SignInCodes } from './sign-in-codes.js';

@Global()
@Module({
  controllers: [AuthController],
  providers: [
    AuthService,
    Pins,
    Reviewers,
    Sessions,
    SignInCodes,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [Reviewers, Sessions],
})
export class AuthModule {}
