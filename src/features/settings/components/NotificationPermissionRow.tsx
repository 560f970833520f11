import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import { requestPermissionOnce } from '@/features/vehicles/notifications/notification-steps';
import { useNotifications } from '@/features/vehicles/notifications/NotificationsProvider';
import { useOpenSystemSettings } from '@/hooks/use-external-links';
import { useMessages } from '@/i18n/LocaleProvider';

const BADGE_TONES = { granted: 'positive', denied: 'warning', undetermined: 'neutral' } as const;

export function NotificationPermissionRow(): ReactNode {
  const { settings } = useMessages();
  const { permission, enqueueStep } = useNotifications();
  const openSystemSettings = useOpenSystemSettings();

  function handlePress(): void {
    if (permission === 'undetermined') enqueueStep(requestPermissionOnce);
    else openSystemSettings();
  }

  return (
    <LinkRow
      title={settings.notifications}
      value={<Badge label={settings.permissions[permission]} tone={BADGE_TONES[permission]} />}
      onPress={handlePress}
    />
  );
}
