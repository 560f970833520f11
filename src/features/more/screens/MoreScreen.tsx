import type { ReactNode } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { common, more, settings } = useMessages();

  return (
    <Screen isTabRoot title={common.tabs.more}>
      <ScrollArea>
        <ListCard>
          <LinkRow
            icon="settings"
            color="textMuted"
            title={settings.title}
            subtitle={more.settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
        <Footnote icon="lock-closed" text={more.privacy} />
      </ScrollArea>
    </Screen>
  );
}
