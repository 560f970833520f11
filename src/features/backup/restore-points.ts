import type { AppServices } from '@/services/app-services';

// A restore point is a backup of the data that an import replaced. Its name holds its creation time.
const NAME_PATTERN = /^restore-point-(\d+)-.+\.json$/;
const LIFETIME_MS = 24 * 60 * 60 * 1000;

export function createRestorePointName({ clock, generateId }: AppServices): string {
  return `restore-point-${clock.getNow().getTime()}-${generateId()}.json`;
}

/** Returns the name of the newest restore point, unless it has expired. */
export async function findRestorePoint(services: AppServices): Promise<string | null> {
  const names = await listRestorePoints(services);
  return names.filter((name) => !isExpired(services, name)).at(-1) ?? null;
}

export async function deleteExpiredRestorePoints(services: AppServices): Promise<void> {
  for (const name of await listRestorePoints(services)) {
    if (isExpired(services, name)) await services.files.deleteDocument(name);
  }
}

export async function deleteOtherRestorePoints(
  services: AppServices,
  currentName: string,
): Promise<void> {
  for (const name of await listRestorePoints(services)) {
    if (name !== currentName) await services.files.deleteDocument(name);
  }
}

/** Oldest first. */
async function listRestorePoints({ files }: AppServices): Promise<string[]> {
  const names = await files.listDocumentNames();
  return names.filter((name) => NAME_PATTERN.test(name)).sort();
}

function isExpired({ clock }: AppServices, name: string): boolean {
  const createdAtMs = Number(NAME_PATTERN.exec(name)?.[1]);
  return clock.getNow().getTime() - createdAtMs >= LIFETIME_MS;
}
