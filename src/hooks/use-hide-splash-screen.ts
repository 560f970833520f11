import { useEffect } from 'react';

import { useServices } from '@/providers/services-context';

export function useHideSplashScreen(isContentReady: boolean): void {
  const { appearance } = useServices();
  useEffect(() => {
    if (isContentReady) appearance.hideSplashScreen();
  }, [appearance, isContentReady]);
}
