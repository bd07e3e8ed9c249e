import { randomUUID } from 'node:crypto';
import { addPassenger, addTrip } from './support/fixtures.js';
import { modelColumns, modelEnums } from './support/prisma-models.js';
import { serverForFile, START } from './support/server.js';

const server = serverForFile();

describe('the migrations agree with the Prisma models', () => {
  test('on tables, columns, types and nullability', async () => {
    const rows = await server.db.$queryRaw`
      SELECT relname || '.' || attname || ' ' || format_type(atttypid, atttypmod)
        || CASE WHEN attnotnull THEN ' NOT NULL' ELSE '' END AS line
      FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
      WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
        AND relname <> 'schemaversion' AND attnum > 0 AND NOT attisdropped`;
    expect(rows.map(({ line }) => line).sort()).toEqual(modelColumns().sort());
  });

  test('on enums and the order of their values', async () => {
    const rows = await server.db.$queryRaw`
      SELECT typname::text AS name, array_agg(enumlabel::text ORDER BY enumsortorder) AS labels
      FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid GROUP BY typname`;
    expect(Object.fromEntries(rows.map(({ name, labels }) => [name, labels]))).toEqual(
      modelEnums(),
    );
  });
});

describe('the database refuses', () => {
  const ids = {};
  let offerTerms;

  beforeAll(async () => {
    const { id: tripId, driverId, vehicleId } = await addTrip(server);
    const { id: passengerId } = await addPassenger(server);
    const [at, route] = [new Date(START), { originCity: 'cairo', destCity: 'tanta' }];
    const shared = { ...route, passengerId, private: false, departAt: at, createdAt: at };
    const request = await server.db.tripRequest.create({
      data: { ...shared, passengers: 2, mode: 'quote', expiresAt: at },
    });
    offerTerms = {
      requestId: request.id,
      passengerId,
      driverId,
      vehicleId,
      price: 300,
      createdAt: at,
      updatedAt: at,
    };
    const offer = await server.db.offer.create({ data: offerTerms });
    const booking = await server.db.booking.create({
      data: {
        ...shared,
        ...{ tripId, driverId, seats: 1, seatsHeld: 1, passengerNames: ['Hala'], vehicle: {} },
        ...{ total: 180, currency: 'EGP', status: 'confirmed', boardAt: at, dueAt: at },
      },
    });
    Object.assign(ids, { users: passengerId, vehicles: vehicleId, trips: tripId });
    Object.assign(ids, { trip_requests: request.id, offers: offer.id, bookings: booking.id });
  });

  test.each([
    ['trips', '"seatsBooked" = "seatsOffered" + 1, status = \'departed\''],
    ['trips', '"seatsBooked" = -1'],
    ['trips', '"seatsBooked" = "seatsOffered"'],
    ['trips', "status = 'full'"],
    ['trips', '"arriveAt" = "departAt"'],
    ['trips', '"destCity" = "originCity"'],
    ['trips', '"seatPrice" = 0'],
    ['trips', "stops = '{tanta}'"],
    ['vehicles', 'seats = 61'],
    ['vehicles', "amenities = '{pool}'"],
    ['users', 'phone = NULL'],
    ['users', '"ratingSum" = 6, "ratingCount" = 1'],
    ['trip_requests', "mode = 'auction'"],
    ['trip_requests', 'mode = \'auction\', "endsAt" = "departAt" + interval \'1 second\''],
    ['trip_requests', 'passengers = 0'],
    ['offers', 'price = 0.99'],
    ['bookings', '"tripId" = NULL'],
    ['bookings', '"passengerId" = "driverId"'],
    ['bookings', 'seats = 0'],
    ['bookings', 'stars = 6'],
  ])('%s with %s', async (table, change) => {
    const sql = `UPDATE ${table} SET ${change} WHERE id = '${ids[table]}'`;
    await expect(server.db.$executeRawUnsafe(sql)).rejects.toThrow('violates check constraint');
  });

  test("a driver's second active offer, and a request's second accepted one", async () => {
    const offer = (fields) => server.db.offer.create({ data: { ...offerTerms, ...fields } });
    const accepted = async () =>
      offer({ driverId: (await addPassenger(server)).id, status: 'accepted' });
    await expect(offer({})).rejects.toMatchObject({ code: 'P2002' });
    await accepted();
    await expect(accepted()).rejects.toMatchObject({ code: 'P2002' });
  });

  test('a booking on a trip that does not exist', async () => {
    const change = { where: { id: ids.bookings }, data: { tripId: randomUUID() } };
    await expect(server.db.booking.update(change)).rejects.toMatchObject({ code: 'P2003' });
  });
});
