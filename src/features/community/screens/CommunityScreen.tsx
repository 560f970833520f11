import type { ReactNode } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { useMessages } from '@/i18n/LocaleProvider';

import { CommunitySection } from '../components/CommunitySection';

export function CommunityScreen(): ReactNode {
  const { community } = useMessages();
  return (
    <Screen title={community.title}>
      <ScrollArea>
        <CommunitySection section="supportGroups" />
        <CommunitySection section="officialChannels" />
        <Footnote text={community.footnote} />
      </ScrollArea>
    </Screen>
  );
}
