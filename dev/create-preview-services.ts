import { loadAsync } from 'expo-font';

import { COMMUNITY_LINKS } from '@/config/community-links';
import type { AppServices } from '@/services/app-services';
import { portableServices } from '@/services/device/portable-services';

import { injectFaults } from './inject-faults';
import { previewFiles } from './preview-files';
import { createPreviewLinks } from './preview-links';
import { createPreviewNotifier } from './preview-notifier';
import { PreviewDatePicker } from './PreviewDatePicker';
import { SAMPLE_COMMUNITY_LINKS } from './sample-data/sample-community-links';
import { seedEmptyDatabase } from './sample-data/seed-database';

// A browser reports a region but no currency.
const CURRENCIES_BY_REGION: Record<string, string> = {
  BR: 'BRL',
  ES: 'EUR',
  GB: 'GBP',
  MX: 'MXN',
  PT: 'EUR',
};

export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const seedName = parameters.get('seed');

  return {
    ...portableServices,
    async openConnection() {
      const connection = await portableServices.openConnection();
      // Each page access is slow in the browser's file system, so pages are large.
      await connection.execAsync('PRAGMA page_size = 32768');
      if (seedName) await seedEmptyDatabase(connection, seedName);
      return injectFaults(connection);
    },
    getDeviceLocale() {
      const locale = portableServices.getDeviceLocale();
      return { ...locale, currencyCode: CURRENCIES_BY_REGION[locale.regionCode ?? ''] ?? null };
    },
    appearance: {
      initialWindowMetrics: null,
      loadFonts: loadAsync,
      applyTheme(_preference, backgroundColor) {
        document.documentElement.style.backgroundColor = backgroundColor;
      },
      // The preview has no splash screen.
      hideSplashScreen() {},
    },
    files: previewFiles,
    links: createPreviewLinks(parameters.get('link')),
    communityLinks: [...(seedName === 'sample' ? SAMPLE_COMMUNITY_LINKS : []), ...COMMUNITY_LINKS],
    notifier: createPreviewNotifier(parameters.get('notifications') === 'denied'),
    DatePicker: PreviewDatePicker,
  };
}
