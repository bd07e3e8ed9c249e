CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  "refType" text NOT NULL,
  "refId" uuid NOT NULL,
  -- What the wording names, so that it can be read in either language.
  params jsonb NOT NULL,
  "readAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX notifications_by_user ON notifications ("userId", "createdAt", id);
CREATE INDEX notifications_unread ON notifications ("userId") WHERE "readAt" IS NULL;
