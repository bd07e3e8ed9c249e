/** A refusal to start, worded as one sentence for the operator. */
export class StartupError extends Error {}

/** A cause to put inside such a sentence: one line, with no full stop. */
export function messageOf(error: unknown): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  const { message = String(error) } = Object(error) as { message?: string };
  return message.replace(/\s+/g, ' ').replace(/[. ]+$/, '');
}
