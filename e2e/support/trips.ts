import { expect } from '@playwright/test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sekka/contract';
import { RegionService } from '../../backend/dist/region/region.service.js';
import { TripWriter } from '../../backend/dist/trips/trip-writer.js';

/** The instant at which the region's clock shows `time`, some days from now. */
export function regionTime(server, days: number, time: string) {
  const regions = server.get(RegionService);
  const asUtc = new Date(`${regions.dayOf(server.clock.in(days * DAY_MS))}T${time}Z`);
  return new Date(
    asUtc.getTime() - regions.offsetAt(new Date(asUtc.getTime() - 2 * HOUR_MS)) * MINUTE_MS,
  );
}

/** Changes a trip as bookings and its driver do, which tells those who watch it. */
export function live(server, { id }) {
  const writer = server.get(TripWriter);
  const change = (act) => server.transact(async (work) => act(work, await writer.lock(work, id)));
  return {
    takeSeats: (seats) => change((work, trip) => writer.moveSeats(work, trip, seats)),
    edit: (terms) =>
      change((work, { originCity, destCity, stops, stopTimes, departAt, arriveAt }) =>
        writer.changeTerms(work, id, {
          originCity,
          destCity,
          stops,
          stopTimes,
          departAt,
          arriveAt,
          ...terms,
        }),
      ),
    cancel: () => change((work) => writer.setStatus(work, [id], 'cancelled')),
  };
}

/** Stands between the page and its socket, to drop it or to hold back what the page sends. */
export async function tapSocket(page) {
  const tap = { refusing: false, holding: false, held: [], current: null };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (tap.refusing) return socket.close();
    const server = socket.connectToServer();
    tap.current = [socket, server];
    socket.onMessage((message) => {
      if (tap.holding && message.includes('"watch"')) tap.held.push(() => server.send(message));
      else server.send(message);
    });
  });
  return {
    async drop() {
      tap.refusing = true;
      await Promise.all(tap.current.map((end) => end.close()));
    },
    restore: () => void (tap.refusing = false),
    holdWatches: () => void (tap.holding = true),
    releaseWatches() {
      tap.holding = false;
      tap.held.splice(0).forEach((send) => send());
    },
  };
}

/** A 320 px phone with text at 130%. Call it once the screen is drawn. */
export async function shrinkAndEnlarge(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('div[dir], h1, h2')]
      .map((text) => ({ text, style: pick(getComputedStyle(text)) }))
      .filter(({ style }) => style.family.includes('Cairo'));
    function pick({ fontFamily, fontSize, lineHeight }) {
      return { family: fontFamily, size: parseFloat(fontSize), line: parseFloat(lineHeight) };
    }
    for (const { text, style } of texts) {
      text.style.fontSize = `${style.size * 1.3}px`;
      text.style.lineHeight = `${style.line * 1.3}px`;
    }
  });
}

/** No word is split across lines, or reaches outside the screen or its table cell. */
export async function expectWholeWords(page) {
  const broken = await page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const box = (
        node.parentElement.closest('[role=cell], [role=columnheader]') ?? document.body
      ).getBoundingClientRect();
      for (const word of node.textContent.matchAll(/\p{L}+|[\d:,.]*\d/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
        const isSplit = parts.some(({ top }) => Math.abs(top - parts[0].top) > 8);
        if (
          isSplit ||
          parts.some(({ left, right }) => left < box.left - 1 || right > box.right + 1)
        )
          found.push(word[0]);
      }
    }
    return found;
  });
  expect(broken).toEqual([]);
}
