import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { Unsubscribe } from '@/utils/event-emitter';

import { useRequiredContext } from './use-required-context';

const SHORT_TOAST_DURATION_MS = 3_000;
const LONG_TOAST_DURATION_MS = 8_000;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ConfirmationOptions {
  tone: 'destructive' | 'warning' | 'success';
  title: string;
  message: string;
  details?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves one button, for a dialog that only informs. */
  cancelLabel?: string | null;
}

export interface PendingConfirmation extends ConfirmationOptions {
  onResponse: (isConfirmed: boolean) => void;
}

interface FeedbackActions {
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
  hideErrorToast: () => void;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  registerOutlet: (outletId: string) => Unsubscribe;
}

interface FeedbackState {
  toast: ToastOptions | null;
  confirmation: PendingConfirmation | null;
  activeOutletId: string | undefined;
}

const FeedbackActionsContext = createContext<FeedbackActions | null>(null);
const FeedbackStateContext = createContext<FeedbackState | null>(null);

/** Holds the current toast and dialog. The outlet that registered last renders them. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.action !== undefined || toast.isError;
    const durationMs = isLong ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // useFeedbackOutlet's effect depends on a stable identity of registerOutlet.
  const actions = useMemo<FeedbackActions>(
    () => ({
      showToast(options) {
        setToast(options);
        AccessibilityInfo.announceForAccessibility(options.message);
      },
      hideToast: () => setToast(null),
      hideErrorToast: () => setToast((current) => (current?.isError ? null : current)),
      requestConfirmation(options) {
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => {
          setConfirmation({ ...options, onResponse: resolve });
        }).finally(() => setConfirmation(null));
      },
      registerOutlet(outletId) {
        setOutletIds((ids) => [...ids, outletId]);
        return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
      },
    }),
    [],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ toast, confirmation, activeOutletId: outletIds.at(-1) }}>
        {children}
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

export function useFeedback(): FeedbackActions {
  return useRequiredContext(FeedbackActionsContext, 'FeedbackActionsContext');
}

export function useFeedbackState(): FeedbackState {
  return useRequiredContext(FeedbackStateContext, 'FeedbackStateContext');
}
