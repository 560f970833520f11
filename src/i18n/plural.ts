/** English, Portuguese and Spanish all use the singular for exactly one. */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
