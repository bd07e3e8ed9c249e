enum FilePurpose {
  photo
  document
}

enum DocumentKind {
  id_front
  id_back
  licence
}

enum DocumentStatus {
  pending
  approved
  rejected
}

model StoredFile {
  key       String      @id @default(uuid(7)) @db.Uuid
  ownerId   String      @db.Uuid
  purpose   FilePurpose
  createdAt DateTime    @db.Timestamptz(3)
  /// When it is erased unless something uses it. Null once it has been found in use.
  sweepAt   DateTime?   @db.Timestamptz(3)

  @@map("files")
}

model Document {
  id         String         @id @default(uuid(7)) @db.Uuid
  userId     String         @db.Uuid
  kind       DocumentKind
  fileKey    String         @unique @db.Uuid
  expiresOn  DateTime?      @db.Date
  status     DocumentStatus @default(pending)
  reason     String?
  reviewedBy String?        @db.Uuid
  createdAt  DateTime       @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@map("documents")
}
