const UNREACHABLE_CODES = new Set([
  ...['P1001', 'P1002', 'P1008', 'P1017', 'P2024', 'P2037'],
  ...['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'EPIPE', 'ENOTFOUND', 'EAI_AGAIN'],
]);

// The driver and the adapter give these no code of their own.
const UNREACHABLE_WORDS =
  /Can't reach database|Connection terminated|terminating connection|closed the connection|timeout exceeded when trying to connect|database system is|Unable to start a transaction|is not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = Object(error) as { code?: string; message?: string };
  return UNREACHABLE_CODES.has(code) || UNREACHABLE_WORDS.test(message);
}
