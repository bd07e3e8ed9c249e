enum Language {
  en
  ar
}

enum ActiveRole {
  passenger
  driver
}

enum VerificationStatus {
  none
  pending
  verified
  rejected
}

model Instance {
  id   Int     @id @default(1)
  /// Only a database that was created as a demo ever takes sample data.
  demo Boolean

  @@map("instance")
}

model User {
  id               String             @id @default(uuid(7)) @db.Uuid
  /// Null once the account is deleted; the emptied row keeps completed bookings whole.
  phone            String?            @unique
  name             String             @default("")
  photoKey         String?            @db.Uuid
  language         Language           @default(en)
  isDriver         Boolean            @default(false)
  activeRole       ActiveRole         @default(passenger)
  idStatus         VerificationStatus @default(none)
  driverStatus     VerificationStatus @default(none)
  licenceExpiresOn DateTime?          @db.Date
  ratingSum        Int                @default(0)
  ratingCount      Int                @default(0)
  createdAt        DateTime           @db.Timestamptz(3)
  deletedAt        DateTime?          @db.Timestamptz(3)
  /// True from a deletion's start until all that the person left is gone.
  erasing          Boolean            @default(false)

  sessions            Session[]
  documents           Document[]
  vehicles            Vehicle[]
  routes              DriverRoute[]
  trips               Trip[]
  requests            TripRequest[]
  offers              Offer[]
  bookingsAsPassenger Booking[]     @relation("passenger")
  bookingsAsDriver    Booking[]     @relation("driver")

  @@map("users")
}

model Session {
  id          String   @id @default(uuid(7)) @db.Uuid
  userId      String   @db.Uuid
  tokenHash   String   @unique
  pinHash     String?
  pinFailures Int      @default(0)
  createdAt   DateTime @db.Timestamptz(3)
  lastUsedAt  DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@map("sessions")
}

model Device {
  sessionId    String  @id @db.Uuid
  userId       String  @db.Uuid
  pushToken    String
  platform     String
  biometricsOn Boolean

  @@map("devices")
}

model SignInCode {
  /// A keyed hash, so the limits outlive an account without keeping its number.
  phoneHash     String     @id
  codeHash      String?
  codeExpiresAt DateTime?  @db.Timestamptz(3)
  touchedAt     DateTime   @db.Timestamptz(3)
  sentAt        DateTime[] @default([]) @db.Timestamptz(3)
  failedAt      DateTime[] @default([]) @db.Timestamptz(3)

  @@map("sign_in_codes")
}
