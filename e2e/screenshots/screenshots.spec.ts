import { getMessages } from '@/i18n/catalogs';

import { test } from '../app-page';
import { captureEmptyStates, captureFailureStates } from './empty-and-failure-tours';
import { captureExtremeValues } from './extreme-values-tour';
import { captureLedger, captureMore, captureSettings, captureVehicle } from './sample-data-tours';

const SMALL_VIEWPORT = { width: 320, height: 568 };
// Long enough for a sheet to fade in and focus its field.
const SETTLE_DELAY_MS = 500;

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'small-pt': { colorScheme: 'light', locale: 'pt-BR', viewport: SMALL_VIEWPORT },
  'small-es': { colorScheme: 'dark', locale: 'es-MX', viewport: SMALL_VIEWPORT },
  'large-text': { colorScheme: 'light', fontScale: 2 },
  tablet: { colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
};

const TOURS = {
  ledger: captureLedger,
  vehicle: captureVehicle,
  more: captureMore,
  settings: captureSettings,
  empty: captureEmptyStates,
  failure: captureFailureStates,
  extreme: captureExtremeValues,
};

for (const [variantName, { fontScale = 1, ...browserOptions }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...browserOptions, deviceScaleFactor: 2, actionTimeout: 20_000 });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, ({ app, page, locale }) =>
        runTour({
          app,
          messages: getMessages(locale),
          launchApp: (query = '') => app.launchApp(`?fontScale=${fontScale}&${query}`),
          async captureScreen(name) {
            await page.waitForTimeout(SETTLE_DELAY_MS);
            if (fontScale !== 1) {
              await page.addScriptTag({ path: 'e2e/screenshots/emulate-font-scale.js' });
              await page.evaluate(`emulateFontScale(${fontScale})`);
            }
            await page.screenshot({ path: `screenshots/${variantName}/${tourName}-${name}.png` });
          },
        }),
      );
    }
  });
}
