import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useMessages } from '@/i18n/LocaleProvider';

export function NoRemindersRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { reminders } = useMessages();
  return (
    <ListRow
      leading={<IconTile icon="construct" color="textMuted" />}
      title={reminders.empty}
      subtitle={reminders.emptyHint}
      trailingIcon={onPress && 'chevron-forward'}
      onPress={onPress}
    />
  );
}
