import { useEffect, useEffectEvent } from 'react';

import { useIsPreloaded } from './use-is-preloaded';

/** Runs `effect` once, when the screen opens. For a preloaded screen, that is later than its mount. */
export function useOpeningEffect(effect: () => void): void {
  const isPreloaded = useIsPreloaded();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    if (!isPreloaded) runEffect();
  }, [isPreloaded]);
}
