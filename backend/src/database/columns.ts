/** Columns for raw SQL, from a list of names or one of Prisma's `*ScalarFieldEnum` tables. */
export function columnList(
  names: readonly string[] | Record<string, string>,
  prefix: string = '',
): string {
  return Object.values(names)
    .map((name) => `${prefix}"${name}"`)
    .join();
}
