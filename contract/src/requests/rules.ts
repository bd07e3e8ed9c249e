import { subtractMoney } from '../core/index.js';

export const AUCTION_HOURS = { min: 1, max: 72 } as const;

/** How long the passenger has to accept a bid once the auction has ended. */
export const ACCEPT_WINDOW_HOURS = 24;

export const MAX_OPEN_REQUESTS = 100;

/** The highest price that an auction takes next: one currency unit below its lowest bid. */
export function highestNextBid(lowestBid: string): string {
  return subtractMoney(lowestBid, '1');
}
