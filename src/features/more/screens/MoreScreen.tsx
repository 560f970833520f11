import type { ReactNode } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { common, community, guides, more, recurringExpenses, rideCheck, settings, statistics } =
    useMessages();

  return (
    <Screen isTabRoot title={common.tabs.more}>
      <ScrollArea>
        <SectionHeader title={more.moneySection} />
        <ListCard>
          <LinkRow
            icon="bar-chart"
            color="seriesBlue"
            title={statistics.title}
            subtitle={more.statistics}
            onPress={() => navigation.navigate('Statistics')}
          />
          <LinkRow
            icon="calculator"
            color="seriesTeal"
            title={rideCheck.title}
            subtitle={more.rideCheck}
            onPress={() => navigation.navigate('RideCheck')}
          />
          <LinkRow
            icon="repeat"
            color="seriesPurple"
            title={recurringExpenses.title}
            subtitle={more.recurringExpenses}
            onPress={() => navigation.navigate('RecurringExpenseList')}
          />
        </ListCard>

        <SectionHeader title={more.learnSection} />
        <ListCard>
          <LinkRow
            icon="book"
            color="seriesAmber"
            title={guides.title}
            subtitle={more.guides}
            onPress={() => navigation.navigate('GuideList')}
          />
          <LinkRow
            icon="people"
            color="seriesPink"
            title={community.title}
            subtitle={more.community}
            onPress={() => navigation.navigate('Community')}
          />
        </ListCard>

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
