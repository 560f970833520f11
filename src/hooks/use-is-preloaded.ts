import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** True until the driver first opens a screen that `navigation.preload` has mounted. */
export function useIsPreloaded(): boolean {
  const isFocused = useIsFocused();
  const [hasOpened, setHasOpened] = useState(isFocused);
  if (isFocused && !hasOpened) setHasOpened(true);
  return !hasOpened;
}
