CREATE TYPE "BookingStatus" AS ENUM ('pending', 'confirmed', 'rejected', 'cancelled', 'completed');

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  "passengerId" uuid NOT NULL REFERENCES users,
  "driverId" uuid NOT NULL REFERENCES users,
  "tripId" uuid REFERENCES trips,
  "offerId" uuid UNIQUE REFERENCES offers,
  seats integer NOT NULL CHECK (seats BETWEEN 1 AND 60),
  -- Seats taken from the trip: all of them for a whole vehicle, none for an offer.
  "seatsHeld" integer NOT NULL,
  "private" boolean NOT NULL,
  "passengerNames" text[] NOT NULL,
  total numeric(12, 2) NOT NULL,
  currency text NOT NULL,
  status "BookingStatus" NOT NULL,
  -- The route and the vehicle as they were when it was made.
  "originCity" text NOT NULL,
  "destCity" text NOT NULL,
  "boardAt" timestamptz(3) NOT NULL,
  "boardEstimated" boolean NOT NULL DEFAULT false,
  "alightAt" timestamptz(3),
  "alightEstimated" boolean NOT NULL DEFAULT false,
  "departAt" timestamptz(3) NOT NULL,
  "meetingPoint" text,
  vehicle jsonb NOT NULL,
  -- When the sweep next moves it: a pending one to rejected, a confirmed one to completed.
  "dueAt" timestamptz(3) NOT NULL,
  stars integer CHECK (stars BETWEEN 1 AND 5),
  "idempotencyKey" text,
  "requestHash" text,
  "createdAt" timestamptz(3) NOT NULL,
  CHECK (("tripId" IS NULL) <> ("offerId" IS NULL)),
  CHECK ("passengerId" <> "driverId"),
  UNIQUE ("passengerId", "idempotencyKey")
);
CREATE INDEX bookings_by_passenger
  ON bookings ("passengerId", ((status IN ('pending', 'confirmed'))::int), "boardAt", id);
CREATE INDEX bookings_by_driver
  ON bookings ("driverId", ((status IN ('pending', 'confirmed'))::int), "boardAt", id);
CREATE INDEX bookings_by_trip ON bookings ("tripId", "createdAt", id);
CREATE INDEX bookings_of_offers ON bookings ("departAt") WHERE "offerId" IS NOT NULL;
CREATE INDEX bookings_to_answer ON bookings ("driverId", "dueAt") WHERE status = 'pending';
CREATE INDEX bookings_to_expire ON bookings ("dueAt") WHERE status = 'pending';
CREATE INDEX bookings_to_complete ON bookings ("dueAt") WHERE status = 'confirmed';
