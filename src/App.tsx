import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Deferred } from '@/components/ui/Deferred';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { ServicesContext } from '@/providers/services-context';
import { SettingsProvider } from '@/providers/SettingsProvider';
import type { AppServices } from '@/services/app-services';
import { FailureScreen } from '@/startup/FailureScreen';
import { RunningApp } from '@/startup/RunningApp';
import { startApp, type StartupResult } from '@/startup/start-app';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: AppServices }): ReactNode {
  // Null while starting, when the splash screen is showing.
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (startup === null) void startApp(services).then(setStartup);
  }, [services, startup]);

  return (
    // Deferred, so that startApp runs first and the root views load while it waits for the device.
    <Deferred>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={services.appearance.initialWindowMetrics}>
          {startup && (
            <ServicesContext value={services}>
              <SettingsProvider initialSettings={startup.settings}>
                <ThemeProvider>
                  <LocaleProvider>
                    {startup.ok ? (
                      <RunningApp database={startup.database} queryClient={startup.queryClient} />
                    ) : (
                      <FailureScreen failure={startup.failure} onRetry={() => setStartup(null)} />
                    )}
                  </LocaleProvider>
                </ThemeProvider>
              </SettingsProvider>
            </ServicesContext>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Deferred>
  );
}
