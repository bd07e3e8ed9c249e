CREATE TYPE "Language" AS ENUM ('en', 'ar');

CREATE TYPE "ActiveRole" AS ENUM ('passenger', 'driver');

CREATE TYPE "VerificationStatus" AS ENUM ('none', 'pending', 'verified', 'rejected');

CREATE TABLE instance (
  id integer PRIMARY KEY DEFAULT 1 CHECK (id = 1),
  -- Only a database that was created as a demo ever takes sample data.
  demo boolean NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Null once the account is deleted; the emptied row keeps completed bookings whole.
  phone text UNIQUE,
  name text NOT NULL DEFAULT '',
  "photoKey" uuid,
  language "Language" NOT NULL DEFAULT 'en',
  "isDriver" boolean NOT NULL DEFAULT false,
  "activeRole" "ActiveRole" NOT NULL DEFAULT 'passenger',
  "idStatus" "VerificationStatus" NOT NULL DEFAULT 'none',
  "driverStatus" "VerificationStatus" NOT NULL DEFAULT 'none',
  "licenceExpiresOn" date,
  "ratingSum" integer NOT NULL DEFAULT 0,
  "ratingCount" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz(3) NOT NULL,
  "deletedAt" timestamptz(3),
  -- True from a deletion's start until all that the person left is gone.
  erasing boolean NOT NULL DEFAULT false,
  CHECK ((phone IS NULL) = ("deletedAt" IS NOT NULL)),
  CHECK ("ratingSum" BETWEEN "ratingCount" AND "ratingCount" * 5)
);
CREATE INDEX users_by_photo ON users ("photoKey") WHERE "photoKey" IS NOT NULL;
CREATE INDEX users_being_erased ON users (id) WHERE erasing;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "tokenHash" text NOT NULL UNIQUE,
  "pinHash" text,
  "pinFailures" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz(3) NOT NULL,
  "lastUsedAt" timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions ("userId");
CREATE INDEX sessions_by_use ON sessions ("lastUsedAt");

CREATE TABLE devices (
  "sessionId" uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users,
  "pushToken" text NOT NULL,
  platform text NOT NULL,
  "biometricsOn" boolean NOT NULL
);

CREATE TABLE sign_in_codes (
  -- A keyed hash, so the limits outlive an account without keeping its number.
  "phoneHash" text PRIMARY KEY,
  "codeHash" text,
  "codeExpiresAt" timestamptz(3),
  "touchedAt" timestamptz(3) NOT NULL,
  "sentAt" timestamptz(3)[] NOT NULL DEFAULT '{}',
  "failedAt" timestamptz(3)[] NOT NULL DEFAULT '{}'
);
CREATE INDEX sign_in_codes_by_use ON sign_in_codes ("touchedAt");
