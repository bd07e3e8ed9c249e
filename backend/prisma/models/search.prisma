model TripLeg {
  /// One row for each ordered pair of cities on a trip on sale. Only TripWriter writes here.
  tripId      String      @db.Uuid
  boardMs     BigInt
  rideMs      BigInt
  departMs    BigInt
  seatCents   Int
  /// 0 unless the whole vehicle is free to book.
  wholeCents  Int
  vehicleType VehicleType
  seatsLeft   Int         @db.SmallInt
  /// One bit for each amenity, in the order of the contract's list.
  amenities   Int         @db.SmallInt
  instantBook Boolean
  estimated   Boolean
  fromStart   Boolean
  toEnd       Boolean
  fromCity    String
  toCity      String

  @@id([tripId, fromCity, toCity])
  @@map("trip_legs")
}
