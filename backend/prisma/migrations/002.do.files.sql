CREATE TYPE "FilePurpose" AS ENUM ('photo', 'document');

CREATE TYPE "DocumentKind" AS ENUM ('id_front', 'id_back', 'licence');

CREATE TYPE "DocumentStatus" AS ENUM ('pending', 'approved', 'rejected');

CREATE TABLE files (
  key uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES users,
  purpose "FilePurpose" NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  -- When it is erased unless something uses it. Null once it has been found in use.
  "sweepAt" timestamptz(3)
);
CREATE INDEX files_by_owner ON files ("ownerId");
CREATE INDEX files_to_sweep ON files ("sweepAt") WHERE "sweepAt" IS NOT NULL;

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  kind "DocumentKind" NOT NULL,
  "fileKey" uuid NOT NULL UNIQUE REFERENCES files,
  "expiresOn" date,
  status "DocumentStatus" NOT NULL DEFAULT 'pending',
  reason text,
  "reviewedBy" uuid REFERENCES users,
  "createdAt" timestamptz(3) NOT NULL,
  CHECK ((kind = 'licence') = ("expiresOn" IS NOT NULL))
);
CREATE INDEX documents_by_user ON documents ("userId");
-- Not partial: Prisma sends a status through a cast, which the planner cannot match to a predicate.
CREATE INDEX documents_by_status ON documents (status, "createdAt", id);
