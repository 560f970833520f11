import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import type { GuideId } from '@/config/guide-ids';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';

import { GUIDE_ICONS } from '../components/guide-icons';
import { GuideMarkdown } from '../components/GuideMarkdown';
import { calculateReadingMinutes } from '../guide';
import { useGuides } from '../hooks/use-guides';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactNode {
  const { guideId } = route.params;
  const navigation = useNavigation();
  const { guides } = useMessages();
  const guide = useGuides()[guideId];
  const today = useToday();

  const actions: Record<GuideId, () => void> = {
    gettingStarted: () => navigation.navigate('EntryForm', { kind: 'earning' }),
    routes: () => navigation.navigate('WorkLogForm', { date: today }),
    safety: () => navigation.navigate('VehicleTab'),
    earnings: () => navigation.navigate('RideCheck'),
    savings: () => navigation.navigate('Statistics'),
    banks: () => navigation.navigate('AllocationTab'),
  };

  return (
    <Screen>
      <ScrollArea>
        <IconTile {...GUIDE_ICONS[guideId]} size="large" />
        <View>
          <Text role="heading" variant="title">
            {guide.title}
          </Text>
          <Text color="textMuted">{guides.readingTime(calculateReadingMinutes(guide))}</Text>
        </View>
        <GuideMarkdown>{guide.body}</GuideMarkdown>
        <Button variant="secondary" label={guide.actionLabel} onPress={actions[guideId]} />
        <Footnote text={guides.footnote} />
      </ScrollArea>
    </Screen>
  );
}
