import { Body, Controller, HttpStatus, Res } from '@nestjs/common';
import { type BodyOf, type Booking, type Offer, requestsApi } from '@sekka/contract';
import type { Response } from 'express';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { AcceptanceService } from './acceptance.service.js';
import { OffersService } from './offers.service.js';

@Controller()
export class OffersController {
  constructor(
    private readonly offers: OffersService,
    private readonly acceptance: AcceptanceService,
  ) {}

  @Route(requestsApi.makeOffer)
  async make(
    @CurrentCaller() { user }: Caller,
    @IdParam() requestId: string,
    @Body({ schema: requestsApi.makeOffer.body }) body: BodyOf<typeof requestsApi.makeOffer>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Offer> {
    const { offer, isNew } = await this.offers.make(user.id, requestId, body);
    if (!isNew) response.status(HttpStatus.OK);
    return offer;
  }

  @Route(requestsApi.withdrawOffer)
  withdraw(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<Offer> {
    return this.offers.withdraw(user.id, id);
  }

  @Route(requestsApi.acceptOffer)
  accept(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: requestsApi.acceptOffer.body }) body: BodyOf<typeof requestsApi.acceptOffer>,
  ): Promise<Booking> {
    return this.acceptance.accept(user.id, id, body.expectedVersion);
  }
}
