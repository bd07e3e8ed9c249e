import { DAY_MS, VEHICLE_TYPES } from '@sekka/contract';
import { StartupError } from '../src/common/startup-error.js';
import { SAMPLE_ACCOUNTS } from '../src/demo/people.js';
import { inconsistentTrips, SMALL_DEMO } from './support/demo.js';
import { addPerson, addTrip } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

describe('a demo database', () => {
  const server = serverForFile({ ...SMALL_DEMO });
  const counts = () =>
    Promise.all(
      ['trip', 'booking', 'user', 'vehicle', 'storedFile'].map((t) => server.db[t].count()),
    );
  const span = async () => {
    const { _min, _max } = await server.db.trip.aggregate({
      _min: { departAt: true },
      _max: { travelDay: true },
    });
    return { first: _min.departAt, lastDay: _max.travelDay.toISOString().slice(0, 10) };
  };

  async function signIn(phone) {
    await server.api().post('/auth/otp/request').send({ phone });
    const code = server.lastCode(phone);
    return (await server.api().post('/auth/otp/verify').send({ phone, code }).expect(200)).body;
  }

  test('has bookable trips from now to 30 days ahead, whose sold seats are real bookings', async () => {
    const { first, lastDay } = await span();
    expect(first.getTime()).toBeGreaterThan(server.clock.now().getTime());
    expect(lastDay).toBe('2027-02-10');
    expect(await server.db.booking.count({ where: { currency: 'JOD' } })).toBeGreaterThan(100);
    expect(await inconsistentTrips(server)).toEqual([]);
    expect(
      await server.db.$queryRaw`SELECT id FROM trips EXCEPT SELECT "tripId" FROM trip_legs`,
    ).toEqual([]);
  });

  test.each(VEHICLE_TYPES)('serves pictures of a %s', async (type) => {
    const { photoKeys } = await server.db.vehicle.findFirstOrThrow({ where: { type } });
    expect(photoKeys).toHaveLength(2);
    for (const key of photoKeys) await server.api().get(`/files/${key}`).expect(200);
  });

  test('lets the sample accounts sign in the ordinary way', async () => {
    expect((await signIn('+201000000001')).user.idStatus).toBe('verified');
    expect((await signIn('+201000000003')).user.roles).toContain('reviewer');
    const { user } = await signIn('+201000000002');
    expect(user.driverStatus).toBe('verified');
    expect(await server.db.driverRoute.count({ where: { driverId: user.id } })).toBe(3);
    expect(await server.db.trip.count({ where: { driverId: user.id } })).toBeGreaterThan(30);
  });

  test('gains nothing from a restart', async () => {
    const before = await counts();
    await server.restart();
    expect(await counts()).toEqual(before);
  });

  test('is topped up by the sweep, around what its drivers changed', async () => {
    const { driver } = SAMPLE_ACCOUNTS;
    const [taken, removed] = await server.db.vehicle.findMany({
      where: { ownerId: driver.id, trips: { some: {} } },
    });
    await server.db.vehicle.update({ where: { id: removed.id }, data: { active: false } });
    const own = await addTrip(server, {
      driver,
      vehicle: taken,
      originCity: 'amman',
      destCity: 'karak',
      departAt: '2027-02-12T00:00:00Z',
      arriveAt: '2027-02-14T00:00:00Z',
    });
    server.clock.advance(5 * DAY_MS);
    await server.sweep();

    expect((await span()).lastDay).toBe('2027-02-15');
    expect(await inconsistentTrips(server)).toEqual([]);
    const later = ({ id }) =>
      server.db.trip.count({ where: { vehicleId: id, departAt: { gt: own.arriveAt } } });
    expect(await later(taken)).toBeGreaterThan(0);
    expect(await later(removed)).toBe(0);
  });

  test('still says that it is one without DEMO=1, and is refused in production', async () => {
    server.env.DEMO = '0';
    await server.restart();
    expect((await server.api().get('/region')).body.demo).toBe(true);

    Object.assign(server.env, {
      NODE_ENV: 'production',
      APP_SECRET: 'a secret for this test',
      SMS_GATEWAY_URL: server.url,
    });
    await expect(server.restart()).rejects.toThrow(/holds sample data/);
  });
});

describe('a database with real data', () => {
  const server = serverForFile({});

  test('refuses DEMO=1 and stays as it was', async () => {
    await addPerson(server);
    server.env.DEMO = '1';
    const refusal = await server.restart().catch((error) => error);
    expect(refusal).toBeInstanceOf(StartupError);
    expect(refusal.message).toMatch(/^DEMO=1 is refused/);

    server.env.DEMO = '0';
    await server.start();
    expect(await server.db.user.count()).toBe(1);
    expect((await server.api().get('/region')).body.demo).toBe(false);
  });
});
