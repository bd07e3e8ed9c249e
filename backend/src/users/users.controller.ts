import { Body, Controller } from '@nestjs/common';
import { type BodyOf, meApi, type User } from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { Route } from '../common/route.js';
import { presentUser } from './user.view.js';
import { UsersService } from './users.service.js';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Route(meApi.get)
  get(@CurrentCaller() caller: Caller): User {
    return presentUser(caller.user, caller.isReviewer);
  }

  @Route(meApi.update)
  async update(
    @CurrentCaller() caller: Caller,
    @Body({ schema: meApi.update.body }) body: BodyOf<typeof meApi.update>,
  ): Promise<User> {
    return presentUser(await this.users.update(caller.user.id, body), caller.isReviewer);
  }
}
