enum VehicleType {
  bus
  van
  car
  suv
}

enum TripStatus {
  draft
  published
  full
  departed
  completed
  cancelled
}

model Vehicle {
  id        String      @id @default(uuid(7)) @db.Uuid
  ownerId   String      @db.Uuid
  type      VehicleType
  make      String
  model     String
  year      Int
  plate     String
  seats     Int
  amenities String[]
  photoKeys String[]
  active    Boolean     @default(true)
  createdAt DateTime    @db.Timestamptz(3)

  owner  User    @relation(fields: [ownerId], references: [id])
  trips  Trip[]
  offers Offer[]

  @@map("vehicles")
}

model DriverRoute {
  id         String   @id @default(uuid(7)) @db.Uuid
  driverId   String   @db.Uuid
  originCity String
  destCity   String
  createdAt  DateTime @db.Timestamptz(3)

  driver User @relation(fields: [driverId], references: [id])

  @@unique([driverId, originCity, destCity])
  @@map("driver_routes")
}

model Trip {
  id            String     @id @default(uuid(7)) @db.Uuid
  driverId      String     @db.Uuid
  vehicleId     String     @db.Uuid
  originCity    String
  destCity      String
  stops         String[]
  /// One for each stop: the driver's time, or an estimate by distance.
  stopTimes     DateTime[] @db.Timestamptz(3)
  stopEstimated Boolean[]
  departAt      DateTime   @db.Timestamptz(3)
  arriveAt      DateTime   @db.Timestamptz(3)
  /// The day of departure in the region's zone, on which the licence must be valid.
  travelDay     DateTime   @db.Date
  seatsOffered  Int
  seatsBooked   Int        @default(0)
  seatPrice     Decimal    @db.Decimal(12, 2)
  wholePrice    Decimal?   @db.Decimal(12, 2)
  instantBook   Boolean
  meetingPoint  String?
  status        TripStatus
  version       Int        @default(1)
  createdAt     DateTime   @db.Timestamptz(3)

  driver   User      @relation(fields: [driverId], references: [id])
  vehicle  Vehicle   @relation(fields: [vehicleId], references: [id])
  bookings Booking[]

  @@map("trips")
}
