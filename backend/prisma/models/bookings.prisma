enum BookingStatus {
  pending
  confirmed
  rejected
  cancelled
  completed
}

model Booking {
  id             String        @id @default(uuid(7)) @db.Uuid
  passengerId    String        @db.Uuid
  driverId       String        @db.Uuid
  tripId         String?       @db.Uuid
  offerId        String?       @unique @db.Uuid
  seats          Int
  /// Seats taken from the trip: all of them for a whole vehicle, none for an offer.
  seatsHeld      Int
  private        Boolean
  passengerNames String[]
  total          Decimal       @db.Decimal(12, 2)
  currency       String
  status         BookingStatus
  /// The route and the vehicle as they were when it was made.
  originCity     String
  destCity       String
  boardAt        DateTime      @db.Timestamptz(3)
  boardEstimated Boolean @default(false)
  alightAt       DateTime?     @db.Timestamptz(3)
  alightEstimated Boolean @default(false)
  departAt       DateTime      @db.Timestamptz(3)
  meetingPoint   String?
  vehicle        Json
  /// When the sweep next moves it: a pending one to rejected, a confirmed one to completed.
  dueAt          DateTime      @db.Timestamptz(3)
  stars          Int?
  idempotencyKey String?
  requestHash    String?
  createdAt      DateTime      @db.Timestamptz(3)

  passenger User   @relation("passenger", fields: [passengerId], references: [id])
  driver    User   @relation("driver", fields: [driverId], references: [id])
  trip      Trip?  @relation(fields: [tripId], references: [id])
  offer     Offer? @relation(fields: [offerId], references: [id])

  @@unique([passengerId, idempotencyKey])
  @@map("bookings")
}
