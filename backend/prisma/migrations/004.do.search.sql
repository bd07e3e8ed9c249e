CREATE TABLE trip_legs (
  -- One row for each ordered pair of cities on a trip on sale. Only TripWriter writes here.
  -- Times are epoch milliseconds and prices hundredths, as integers are the cheapest to scan.
  "tripId" uuid NOT NULL,
  "boardMs" bigint NOT NULL,
  "rideMs" bigint NOT NULL,
  "departMs" bigint NOT NULL,
  "seatCents" integer NOT NULL,
  -- 0 unless the whole vehicle is free to book.
  "wholeCents" integer NOT NULL,
  "vehicleType" "VehicleType" NOT NULL,
  "seatsLeft" smallint NOT NULL,
  -- One bit for each amenity, in the order of the contract's list.
  amenities smallint NOT NULL,
  "instantBook" boolean NOT NULL,
  estimated boolean NOT NULL,
  "fromStart" boolean NOT NULL,
  "toEnd" boolean NOT NULL,
  "fromCity" text COLLATE "C" NOT NULL,
  "toCity" text COLLATE "C" NOT NULL,
  PRIMARY KEY ("tripId", "fromCity", "toCity")
) WITH (
  -- A search reads only an index, as long as vacuum keeps the visibility map fresh.
  autovacuum_vacuum_scale_factor = 0.01,
  autovacuum_vacuum_insert_scale_factor = 0.01
);
CREATE INDEX trip_legs_by_route ON trip_legs ("fromCity", "toCity", "boardMs", "tripId")
  INCLUDE ("rideMs", "departMs", "seatCents", "wholeCents", "vehicleType", "seatsLeft", amenities,
    "instantBook", estimated);
CREATE INDEX trip_legs_from_city ON trip_legs ("fromCity", "boardMs", "tripId")
  INCLUDE ("rideMs", "departMs", "seatCents", "wholeCents", "vehicleType", "seatsLeft", amenities,
    "instantBook", estimated, "toCity")
  WHERE "toEnd";
CREATE INDEX trip_legs_into_city ON trip_legs ("toCity", "boardMs", "tripId")
  INCLUDE ("rideMs", "departMs", "seatCents", "wholeCents", "vehicleType", "seatsLeft", amenities,
    "instantBook", estimated)
  WHERE "fromStart";
CREATE INDEX trip_legs_end_to_end ON trip_legs ("boardMs")
  INCLUDE ("departMs", "seatsLeft", "fromCity", "toCity")
  WHERE "fromStart" AND "toEnd";
