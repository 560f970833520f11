/** For work whose failure loses no data and gives the driver nothing to act on. It is only logged. */
export async function runBestEffort(
  description: string,
  operation: Promise<unknown>,
): Promise<void> {
  await operation.catch((error: unknown) => console.warn(`Failed to ${description}`, error));
}
