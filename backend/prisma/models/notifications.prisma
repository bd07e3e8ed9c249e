model Notification {
  id        String    @id @default(uuid(7)) @db.Uuid
  userId    String    @db.Uuid
  kind      String
  refType   String
  refId     String    @db.Uuid
  /// What the wording names, so that it can be read in either language.
  params    Json
  readAt    DateTime? @db.Timestamptz(3)
  createdAt DateTime  @db.Timestamptz(3)

  @@map("notifications")
}
