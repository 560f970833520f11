import { createContext, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { toCalendarDate, toWorkingDate, type CalendarDate } from '@/utils/dates';
import type { Unsubscribe } from '@/utils/event-emitter';

import { useServices } from './services-context';
import { useSettings } from './SettingsProvider';
import { useRequiredContext } from './use-required-context';

// Polling also detects a changed clock or time zone, which a timer set for midnight would miss.
const CLOCK_POLL_INTERVAL_MS = 1_000;

const TodayContext = createContext<CalendarDate | null>(null);
const ClockDateContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, subscribeToForeground } = useServices();
  const { dayEndHour } = useSettings();

  function subscribeToClock(listener: () => void): Unsubscribe {
    const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
    const unsubscribeFromForeground = subscribeToForeground(listener);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromForeground();
    };
  }

  const clockDate = useSyncExternalStore(subscribeToClock, () => toCalendarDate(clock.getNow()));
  const today = useSyncExternalStore(subscribeToClock, () =>
    toWorkingDate(clock.getNow(), dayEndHour),
  );

  return (
    <ClockDateContext value={clockDate}>
      <TodayContext value={today}>{children}</TodayContext>
    </ClockDateContext>
  );
}

/** The driver's working date, which lasts past midnight until the `dayEndHour` setting. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** The date on the device's clock, which changes at midnight whatever `dayEndHour` is. */
export function useClockDate(): CalendarDate {
  return useRequiredContext(ClockDateContext, 'ClockDateContext');
}
