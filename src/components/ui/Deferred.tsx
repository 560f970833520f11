import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts `children` after its parent is on screen, in a render that a tap can interrupt. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady && children;
}
