enum RequestMode {
  quote
  auction
}

enum RequestStatus {
  open
  accepted
  expired
  cancelled
}

enum OfferStatus {
  active
  withdrawn
  accepted
  lost
}

model TripRequest {
  id             String        @id @default(uuid(7)) @db.Uuid
  passengerId    String        @db.Uuid
  originCity     String
  destCity       String
  departAt       DateTime      @db.Timestamptz(3)
  passengers     Int
  vehicleType    VehicleType?
  private        Boolean
  budget         Decimal?      @db.Decimal(12, 2)
  notes          String        @default("")
  mode           RequestMode
  endsAt         DateTime?     @db.Timestamptz(3)
  /// When it expires unless an offer is accepted.
  expiresAt      DateTime      @db.Timestamptz(3)
  closeAnnounced Boolean       @default(false)
  status         RequestStatus @default(open)
  createdAt      DateTime      @db.Timestamptz(3)

  passenger User    @relation(fields: [passengerId], references: [id])
  offers    Offer[]

  @@map("trip_requests")
}

model Offer {
  id          String      @id @default(uuid(7)) @db.Uuid
  requestId   String      @db.Uuid
  /// The request's, so that the offers a person has received can be paged on one index.
  passengerId String      @db.Uuid
  driverId    String      @db.Uuid
  vehicleId   String      @db.Uuid
  price       Decimal     @db.Decimal(12, 2)
  message     String      @default("")
  status      OfferStatus @default(active)
  version     Int         @default(1)
  createdAt   DateTime    @db.Timestamptz(3)
  updatedAt   DateTime    @db.Timestamptz(3)

  request TripRequest @relation(fields: [requestId], references: [id])
  driver  User        @relation(fields: [driverId], references: [id])
  vehicle Vehicle     @relation(fields: [vehicleId], references: [id])
  booking Booking?

  @@unique([requestId, driverId])
  @@map("offers")
}
