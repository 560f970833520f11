import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { GUIDE_IDS } from '@/config/guide-ids';
import { useMessages } from '@/i18n/LocaleProvider';

import { GuideRow } from '../components/GuideRow';

export function GuideListScreen(): ReactNode {
  const { guides } = useMessages();
  const [featuredId, ...otherIds] = GUIDE_IDS;

  return (
    <Screen title={guides.title}>
      <ScrollArea>
        <ListCard variant="summary">
          <GuideRow guideId={featuredId} isFeatured />
        </ListCard>
        <ListCard>
          {otherIds.map((guideId) => (
            <GuideRow key={guideId} guideId={guideId} />
          ))}
        </ListCard>
      </ScrollArea>
    </Screen>
  );
}
