import { useEffect, useState, type ReactNode } from 'react';

import { Deferred } from '@/components/ui/Deferred';
import type { AppServices } from '@/services/app-services';
import { AppRoot } from '@/startup/AppRoot';
import { startApp, type StartupResult } from '@/startup/start-app';

export function App({ services }: { services: AppServices }): ReactNode {
  // Null while starting, when the splash screen is showing.
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (startup === null) void startApp(services).then(setStartup);
  }, [services, startup]);

  return (
    // Deferred, so that startApp runs first and the root view loads while it waits for the device.
    <Deferred>
      <AppRoot services={services} startup={startup} onRetry={() => setStartup(null)} />
    </Deferred>
  );
}
