CREATE TYPE "VehicleType" AS ENUM ('bus', 'van', 'car', 'suv');

CREATE TYPE "TripStatus" AS ENUM ('draft', 'published', 'full', 'departed', 'completed', 'cancelled');

CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES users,
  type "VehicleType" NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  plate text NOT NULL,
  seats integer NOT NULL CHECK (seats BETWEEN 1 AND 60),
  amenities text[] NOT NULL CHECK (amenities <@ ARRAY['ac', 'wifi', 'usb', 'luggage', 'toilet']),
  "photoKeys" text[] NOT NULL CHECK (cardinality("photoKeys") <= 8),
  active boolean NOT NULL DEFAULT true,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX vehicles_by_owner ON vehicles ("ownerId", "createdAt", id);

CREATE TABLE driver_routes (
  id uuid PRIMARY KEY,
  "driverId" uuid NOT NULL REFERENCES users,
  "originCity" text NOT NULL,
  "destCity" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  CHECK ("originCity" <> "destCity"),
  UNIQUE ("driverId", "originCity", "destCity")
);
CREATE INDEX driver_routes_by_cities ON driver_routes ("originCity", "destCity");

CREATE TABLE trips (
  id uuid PRIMARY KEY,
  "driverId" uuid NOT NULL REFERENCES users,
  "vehicleId" uuid NOT NULL REFERENCES vehicles,
  "originCity" text NOT NULL,
  "destCity" text NOT NULL,
  stops text[] NOT NULL CHECK (cardinality(stops) <= 20),
  -- One for each stop: the driver's time, or an estimate by distance.
  "stopTimes" timestamptz(3)[] NOT NULL,
  "stopEstimated" boolean[] NOT NULL,
  "departAt" timestamptz(3) NOT NULL,
  "arriveAt" timestamptz(3) NOT NULL,
  -- The day of departure in the region's zone, on which the licence must be valid.
  "travelDay" date NOT NULL,
  "seatsOffered" integer NOT NULL CHECK ("seatsOffered" BETWEEN 1 AND 60),
  "seatsBooked" integer NOT NULL DEFAULT 0,
  "seatPrice" numeric(12, 2) NOT NULL CHECK ("seatPrice" >= 1),
  "wholePrice" numeric(12, 2) CHECK ("wholePrice" >= 1),
  "instantBook" boolean NOT NULL,
  "meetingPoint" text,
  status "TripStatus" NOT NULL,
  version integer NOT NULL DEFAULT 1,
  "createdAt" timestamptz(3) NOT NULL,
  CHECK ("seatsBooked" BETWEEN 0 AND "seatsOffered"),
  CHECK ("arriveAt" > "departAt"),
  CHECK ("originCity" <> "destCity"),
  CHECK (cardinality("stopTimes") = cardinality(stops)),
  CHECK (cardinality("stopEstimated") = cardinality(stops)),
  CHECK (status <> 'full' OR "seatsBooked" = "seatsOffered"),
  CHECK (status <> 'published' OR "seatsBooked" < "seatsOffered")
);
CREATE INDEX trips_by_driver ON trips ("driverId", "departAt", id);
CREATE INDEX trips_by_vehicle ON trips ("vehicleId", "arriveAt");
CREATE INDEX trips_to_depart ON trips ("departAt") WHERE status IN ('published', 'full');
CREATE INDEX trips_to_complete ON trips ("arriveAt") WHERE status = 'departed';
