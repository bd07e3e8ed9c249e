import { Controller } from '@nestjs/common';
import { meApi } from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { Route } from '../common/route.js';
import { DeletionService } from './deletion.service.js';

@Controller()
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Route(meApi.remove)
  remove(@CurrentCaller() caller: Caller): Promise<void> {
    return this.deletion.remove(caller.user.id);
  }
}
