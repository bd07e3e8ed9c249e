const UNREACHABLE_CODES = new Set([
  // Prisma's, the system's, and PostgreSQL's own: shutting down, starting up, or out of connections.
  ...['P1001', 'P1002', 'P1008', 'P1017', 'P2024', 'P2037'],
  ...['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'EPIPE', 'ENOTFOUND', 'EAI_AGAIN'],
  ...['EHOSTUNREACH', 'ENETUNREACH'],
  ...['57P01', '57P02', '57P03', '53300'],
]);

// The driver and the adapter give these no code of their own.
const UNREACHABLE_WORDS =
  /Can't reach database|Connection terminated|terminating connection|closed the connection|timeout exceeded when trying to connect|database system is|Unable to start a transaction|is not queryable/;

interface DatabaseError {
  code?: string;
  message?: string;
  cause?: { originalCode?: string };
  meta?: { driverAdapterError?: DatabaseError };
}

export function isDatabaseOutage(error: unknown): boolean {
  const { code, message = '', cause, meta } = Object(error) as DatabaseError;
  // Prisma files what it has no name for, and every failure of raw SQL, under a general code.
  const { originalCode } = meta?.driverAdapterError?.cause ?? cause ?? {};
  return (
    [code, originalCode].some((each) => UNREACHABLE_CODES.has(each ?? '')) ||
    UNREACHABLE_WORDS.test(message)
  );
}
