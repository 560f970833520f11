import type { ReactNode } from 'react';

import { Deferred } from '@/components/ui/Deferred';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { ExportPrompt } from '@/features/backup/components/ExportPrompt';
import { AddEntryButtons } from '@/features/entries/components/AddEntryButtons';
import { MonthStepper } from '@/features/entries/components/MonthStepper';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useMessages } from '@/i18n/LocaleProvider';

import { MonthChartCard } from '../components/MonthChartCard';
import { NetBalanceCard } from '../components/NetBalanceCard';
import { NextReminderCard } from '../components/NextReminderCard';
import { TodayCard } from '../components/TodayCard';
import { useHomeOverview } from '../hooks/use-home-overview';
import { useScreenPreloading } from '../hooks/use-screen-preloading';

export function HomeScreen(): ReactNode {
  const { common } = useMessages();
  const query = useHomeOverview();
  useHideSplashScreen(!query.isPending);
  useScreenPreloading();

  return (
    <Screen
      isTabRoot
      title={common.appName}
      accessory={<MonthStepper />}
      footer={<AddEntryButtons />}
    >
      <ScrollArea>
        <QueryContent query={query}>
          {({ range, days, todayEarningsCents, todayWorkLog, reminders }) => (
            <>
              <NetBalanceCard days={days} />
              <TodayCard earningsCents={todayEarningsCents} workLog={todayWorkLog} />
              <NextReminderCard reminders={reminders} />
              <MonthChartCard range={range} days={days} />
              <Deferred>
                <ExportPrompt />
              </Deferred>
            </>
          )}
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
