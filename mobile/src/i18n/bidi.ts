/** Keeps a phone number or a Latin phrase in its own order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** For what users wrote, in either script: it takes its own direction and disturbs no neighbour. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}
