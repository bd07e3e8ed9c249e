// The models are in models/. The tables, with their constraints and indexes, come from
// migrations/; a test holds the two in agreement.

generator client {
  provider            = "prisma-client"
  output              = "../src/generated"
  moduleFormat        = "esm"
  importFileExtension = "js"
}

datasource db {
  provider = "postgresql"
}
