import type { Database } from '@/database/database';
import type { AppServices } from '@/services/app-services';

import { findOrInsertLookup, listLookups } from './repository';
import { SEED_KEYS, type SeedKey } from './schema';

const SEEDED_FLAG_KEY = 'categoriesSeeded';

/** Adds the default categories on the first run, and never on top of existing categories. */
export async function seedCategories(
  database: Database,
  { storage, clock, generateId }: AppServices,
  names: Record<SeedKey, string>,
): Promise<void> {
  if ((await storage.getItem(SEEDED_FLAG_KEY)) !== null) return;

  const createdAt = clock.getNow().toISOString();
  await database.runTransaction(async (connection) => {
    const categories = await listLookups(connection, 'category');
    if (categories.length > 0) return;
    for (const seedKey of SEED_KEYS) {
      await findOrInsertLookup(connection, {
        kind: 'category',
        id: generateId(),
        name: names[seedKey],
        seedKey,
        createdAt,
      });
    }
  });
  await storage.setItem(SEEDED_FLAG_KEY, 'true');
}
