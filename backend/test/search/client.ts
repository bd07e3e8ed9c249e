/** The reply to a search call that must succeed. Lists go comma-separated. */
export async function ask(server, path: string, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return (await server.api().get(`/trips${path}?${search}`).expect(200)).body;
}

/** Every page of a search, which the uncounted endpoint must agree with. `between` runs before each page after the first. */
export async function allPages(server, query, between = async () => {}) {
  const pages = [await ask(server, '', query)];
  while (pages.at(-1).nextCursor !== null) {
    await between();
    const next = { ...query, cursor: pages.at(-1).nextCursor };
    const page = await ask(server, '', next);
    expect(await ask(server, '/page', next)).toEqual({
      items: page.items,
      nextCursor: page.nextCursor,
    });
    pages.push(page);
  }
  return pages;
}

export function emptyMarket(server) {
  return server.db.$executeRaw`TRUNCATE trips, trip_legs CASCADE`;
}
