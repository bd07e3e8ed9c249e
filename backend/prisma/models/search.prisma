model TripLeg {
  /// One row for each ordered pair of cities on a bookable trip. Only TripWriter writes here.
  tripId      String      @db.Uuid
  fromCity    String
  toCity      String
  boardAt     DateTime    @db.Timestamptz(3)
  alightAt    DateTime    @db.Timestamptz(3)
  departAt    DateTime    @db.Timestamptz(3)
  estimated   Boolean
  fromStart   Boolean
  toEnd       Boolean
  seatsLeft   Int         @db.SmallInt
  seatPrice   Decimal     @db.Decimal(12, 2)
  /// Null unless the whole vehicle is free to book.
  wholePrice  Decimal?    @db.Decimal(12, 2)
  vehicleType VehicleType
  amenities   String[]
  instantBook Boolean

  @@id([tripId, fromCity, toCity])
  @@map("trip_legs")
}
