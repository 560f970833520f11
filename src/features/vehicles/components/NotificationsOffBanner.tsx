import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOpenSystemSettings } from '@/hooks/use-external-links';
import { useMessages } from '@/i18n/LocaleProvider';

import { useNotifications } from '../notifications/NotificationsProvider';

export function NotificationsOffBanner(): ReactNode {
  const { reminders } = useMessages();
  const { permission } = useNotifications();
  const openSystemSettings = useOpenSystemSettings();

  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off"
      message={reminders.notificationsOff}
      actions={[{ label: reminders.openSettings, onPress: openSystemSettings }]}
    />
  );
}
