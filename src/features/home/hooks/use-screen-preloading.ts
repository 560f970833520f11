import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { HasCrashedContext } from '@/providers/has-crashed-context';

// Leaves time for Home's chart to render, and for the animation of a screen that closes onto Home.
const IDLE_DELAY_MS = 1_500;

/** While Home is showing, renders the earning form and the Entries tab ahead of their taps. */
export function useScreenPreloading(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A preloaded screen that throws would crash every Retry too, and put Export out of reach.
  const hasCrashed = use(HasCrashedContext);
  const isLaunchRef = useRef(true);

  useEffect(() => {
    if (!isFocused || hasCrashed) return;
    const formDelayMs = isLaunchRef.current ? 0 : IDLE_DELAY_MS;
    isLaunchRef.current = false;

    // A stack can hold only one preloaded route. Opening the second of two would move it, and
    // react-native-screens treats a moved screen as removed.
    const timeoutIds = [
      setTimeout(() => navigation.preload('EntryForm', { kind: 'earning' }), formDelayMs),
      setTimeout(() => navigation.preload('EntriesTab'), IDLE_DELAY_MS),
    ];
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [navigation, isFocused, hasCrashed]);
}
