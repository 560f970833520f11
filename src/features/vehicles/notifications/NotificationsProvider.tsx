import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';
import { useRequiredContext } from '@/providers/use-required-context';
import type { NotificationPermission } from '@/services/notifier';
import { createTaskQueue } from '@/utils/task-queue';
import { joinDetails } from '@/utils/text';

import type { ReminderDetails } from '../schema';
import type { NotificationDependencies } from './notification-steps';

type NotificationStep = (dependencies: NotificationDependencies) => Promise<unknown>;

interface Notifications {
  permission: NotificationPermission;
  /** Runs `step` in the background, after all earlier steps. A failure shows an error toast. */
  enqueueStep: (step: NotificationStep) => void;
}

const NotificationsContext = createContext<Notifications | null>(null);

export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const database = useDatabase();
  const { notifier, clock } = useServices();
  const { reminders } = useMessages();
  const { formatDate } = useFormatters();
  const { showToast } = useFeedback();
  const [enqueueTask] = useState(createTaskQueue);
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  function formatBody({ vehicleName, dueDate }: ReminderDetails): string {
    return joinDetails(
      vehicleName,
      dueDate && reminders.dueOn(formatDate(dueDate, 'weekdayDayMonth')),
    );
  }

  function enqueueStep(step: NotificationStep): void {
    const now = clock.getNow();
    enqueueTask(async () => {
      await step({ database, notifier, now, formatBody });
      setPermission(await notifier.getPermission());
    }).catch(() => showToast({ message: reminders.scheduleFailed, isError: true }));
  }

  return (
    <NotificationsContext value={{ permission, enqueueStep }}>{children}</NotificationsContext>
  );
}

export function useNotifications(): Notifications {
  return useRequiredContext(NotificationsContext, 'NotificationsContext');
}
