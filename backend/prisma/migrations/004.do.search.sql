CREATE TABLE trip_legs (
  -- One row for each ordered pair of cities on a bookable trip. Only TripWriter writes here.
  "tripId" uuid NOT NULL,
  "fromCity" text NOT NULL,
  "toCity" text NOT NULL,
  "boardAt" timestamptz(3) NOT NULL,
  "alightAt" timestamptz(3) NOT NULL,
  "departAt" timestamptz(3) NOT NULL,
  estimated boolean NOT NULL,
  "fromStart" boolean NOT NULL,
  "toEnd" boolean NOT NULL,
  "seatsLeft" smallint NOT NULL,
  "seatPrice" numeric(12, 2) NOT NULL,
  -- Null unless the whole vehicle is free to book.
  "wholePrice" numeric(12, 2),
  "vehicleType" "VehicleType" NOT NULL,
  amenities text[] NOT NULL,
  "instantBook" boolean NOT NULL,
  PRIMARY KEY ("tripId", "fromCity", "toCity")
);
CREATE INDEX trip_legs_by_route ON trip_legs ("fromCity", "toCity", "boardAt");
