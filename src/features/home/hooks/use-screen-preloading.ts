import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { HasCrashedContext } from '@/providers/has-crashed-context';

// Leaves time for Home's chart to render, and for the animation of a screen that closes onto Home.
const IDLE_DELAY_MS = 1_500;

/** Renders the entry form and the Entries tab ahead of their taps. */
export function useScreenPreloading(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A preloaded screen that throws would throw again after each Retry, making Export unreachable.
  const hasCrashed = use(HasCrashedContext);
  const isLaunchRef = useRef(true);

  useEffect(() => {
    if (!isFocused || hasCrashed) return;
    const delayMs = isLaunchRef.current ? 0 : IDLE_DELAY_MS;
    isLaunchRef.current = false;

    // A stack can hold only one preloaded route. Opening the second of two would move it, and
    // react-native-screens treats a moved screen as removed.
    const timeoutId = setTimeout(
      () => navigation.preload('EntryForm', { kind: 'earning' }),
      delayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [navigation, isFocused, hasCrashed]);

  useEffect(() => {
    if (hasCrashed) return;
    const timeoutId = setTimeout(() => navigation.preload('EntriesTab'), IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation, hasCrashed]);
}
