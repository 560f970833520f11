import { ICON_FONT_ASSETS } from '@/components/ui/Icon';
import type { Settings } from '@/config/settings';
import { openDatabase } from '@/database/database';
import { NewerDatabaseError } from '@/database/migrate-database';
import { prefetchHomeOverview } from '@/features/home/home-overview-query';
import { seedCategories } from '@/features/lookups/seed-categories';
import { getMessages } from '@/i18n/catalogs';
import { createQueryClient } from '@/providers/create-query-client';
import type { DataSources } from '@/providers/DatabaseProvider';
import { createDefaultSettings, loadSettings } from '@/providers/settings-storage';
import type { AppServices } from '@/services/app-services';
import { FONT_ASSETS } from '@/theme/typography';
import { toWorkingDate } from '@/utils/dates';
import { runBestEffort } from '@/utils/run-best-effort';

export type StartupResult = { settings: Settings } & (
  ({ ok: true } & DataSources) | { ok: false; failure: 'startup' | 'newerDatabase' }
);

/** Never rejects. A failure still carries settings, for the language and theme of its screen. */
export async function startApp(services: AppServices): Promise<StartupResult> {
  const databasePromise = services.openConnection().then(openDatabase);
  const defaultSettings = createDefaultSettings(services.getDeviceLocale());
  const settingsPromise = loadSettings(services.storage, defaultSettings);
  const fontsPromise = runBestEffort(
    'load the fonts',
    services.appearance.loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }),
  );

  try {
    const [settings, database] = await Promise.all([settingsPromise, databasePromise]);
    await seedCategories(database, services, getMessages(settings.locale).lookups.seedNames);

    const queryClient = createQueryClient(database);
    const today = toWorkingDate(services.clock.getNow(), settings.dayEndHour);
    await Promise.all([prefetchHomeOverview({ database, queryClient }, today), fontsPromise]);
    return { ok: true, settings, database, queryClient };
  } catch (error) {
    const [settingsResult] = await Promise.allSettled([settingsPromise, fontsPromise]);
    return {
      ok: false,
      settings: settingsResult.status === 'fulfilled' ? settingsResult.value : defaultSettings,
      failure: error instanceof NewerDatabaseError ? 'newerDatabase' : 'startup',
    };
  }
}
