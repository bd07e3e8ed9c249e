CREATE TYPE "RequestMode" AS ENUM ('quote', 'auction');

CREATE TYPE "RequestStatus" AS ENUM ('open', 'accepted', 'expired', 'cancelled');

CREATE TYPE "OfferStatus" AS ENUM ('active', 'withdrawn', 'accepted', 'lost');

CREATE TABLE trip_requests (
  id uuid PRIMARY KEY,
  "passengerId" uuid NOT NULL REFERENCES users,
  "originCity" text NOT NULL,
  "destCity" text NOT NULL,
  "departAt" timestamptz(3) NOT NULL,
  passengers integer NOT NULL CHECK (passengers BETWEEN 1 AND 60),
  "vehicleType" "VehicleType",
  "private" boolean NOT NULL,
  budget numeric(12, 2) CHECK (budget >= 1),
  notes text NOT NULL DEFAULT '',
  mode "RequestMode" NOT NULL,
  "endsAt" timestamptz(3),
  -- When it expires unless an offer is accepted.
  "expiresAt" timestamptz(3) NOT NULL,
  "closeAnnounced" boolean NOT NULL DEFAULT false,
  status "RequestStatus" NOT NULL DEFAULT 'open',
  "createdAt" timestamptz(3) NOT NULL,
  CHECK ("originCity" <> "destCity"),
  CHECK ((mode = 'auction') = ("endsAt" IS NOT NULL)),
  CHECK ("endsAt" <= "departAt")
);
CREATE INDEX requests_by_passenger ON trip_requests ("passengerId", "createdAt", id);
-- Not partial, as Prisma's queries could not use it: see documents_by_status.
CREATE INDEX requests_by_passenger_status ON trip_requests ("passengerId", status);
CREATE INDEX requests_by_route ON trip_requests ("originCity", "destCity", "departAt", id)
  INCLUDE ("passengerId", "endsAt") WHERE status = 'open';
CREATE INDEX requests_to_expire ON trip_requests ("expiresAt") WHERE status = 'open';
CREATE INDEX requests_to_close ON trip_requests ("endsAt") WHERE status = 'open' AND NOT "closeAnnounced";

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  "requestId" uuid NOT NULL REFERENCES trip_requests,
  -- The request's, so that the offers a person has received can be paged on one index.
  "passengerId" uuid NOT NULL,
  "driverId" uuid NOT NULL REFERENCES users,
  "vehicleId" uuid NOT NULL REFERENCES vehicles,
  price numeric(12, 2) NOT NULL CHECK (price >= 1),
  message text NOT NULL DEFAULT '',
  status "OfferStatus" NOT NULL DEFAULT 'active',
  version integer NOT NULL DEFAULT 1,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  CHECK ("passengerId" <> "driverId"),
  -- Offering again after a withdrawal revives the same row.
  UNIQUE ("requestId", "driverId")
);
CREATE UNIQUE INDEX offers_one_accepted ON offers ("requestId") WHERE status = 'accepted';
CREATE INDEX offers_by_request ON offers ("requestId", price);
CREATE INDEX offers_by_passenger ON offers ("passengerId", "createdAt", id);
CREATE INDEX offers_by_driver ON offers ("driverId", "createdAt", id);
CREATE INDEX offers_by_vehicle ON offers ("vehicleId", status);
