import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import type { GuideId } from '@/config/guide-ids';
import { useMessages } from '@/i18n/LocaleProvider';

import { calculateReadingMinutes } from '../guide';
import { GUIDE_ICONS } from './guide-icons';
import { useGuides } from '../hooks/use-guides';

interface Props {
  guideId: GuideId;
  isFeatured?: boolean;
}

export function GuideRow({ guideId, isFeatured }: Props): ReactNode {
  const navigation = useNavigation();
  const { guides } = useMessages();
  const guide = useGuides()[guideId];

  return (
    <LinkRow
      leading={<IconTile {...GUIDE_ICONS[guideId]} size={isFeatured ? 'large' : 'medium'} />}
      title={guide.title}
      titleVariant={isFeatured ? 'metric' : 'label'}
      subtitle={`${guide.summary}\n${guides.readingTime(calculateReadingMinutes(guide))}`}
      onPress={() => navigation.navigate('Guide', { guideId })}
    />
  );
}
