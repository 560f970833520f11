import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

// Longer than the animation of a screen that closes onto Home.
const RETURN_DELAY_MS = 400;
// The form and Home's chart render first.
const ENTRIES_DELAY_MS = 1_500;

/** Mounts the two screens that drivers open most from Home, so that a tap only reveals them. */
export function useScreenPreloading(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const formDelayMsRef = useRef(0);

  // One route only: opening the second of two would reorder the native stack, which breaks it.
  useEffect(() => {
    if (!isFocused) return;
    const timeoutId = setTimeout(
      () => navigation.preload('EntryForm', { kind: 'earning' }),
      formDelayMsRef.current,
    );
    formDelayMsRef.current = RETURN_DELAY_MS;
    return () => clearTimeout(timeoutId);
  }, [navigation, isFocused]);

  useEffect(() => {
    const timeoutId = setTimeout(() => navigation.preload('EntriesTab'), ENTRIES_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation]);
}
