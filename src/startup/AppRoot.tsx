import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from '@/i18n/LocaleProvider';
import { ServicesContext } from '@/providers/services-context';
import { SettingsProvider } from '@/providers/SettingsProvider';
import type { AppServices } from '@/services/app-services';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { FailureScreen } from './FailureScreen';
import { RunningApp } from './RunningApp';
import type { StartupResult } from './start-app';

interface Props {
  services: AppServices;
  /** Null until `startApp` resolves. */
  startup: StartupResult | null;
  onRetry: () => void;
}

/** The providers that the running app and the startup failure screen share. */
export function AppRoot({ services, startup, onRetry }: Props): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={services.appearance.initialWindowMetrics}>
      {startup && (
        <ServicesContext value={services}>
          <SettingsProvider initialSettings={startup.settings}>
            <ThemeProvider>
              <LocaleProvider>
                {startup.ok ? (
                  <RunningApp database={startup.database} queryClient={startup.queryClient} />
                ) : (
                  <FailureScreen failure={startup.failure} onRetry={onRetry} />
                )}
              </LocaleProvider>
            </ThemeProvider>
          </SettingsProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
