import type { ReactNode } from 'react';

import { NotificationsProvider } from '@/features/vehicles/notifications/NotificationsProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { DatabaseProvider, type DataSources } from '@/providers/DatabaseProvider';
import { FeedbackProvider } from '@/providers/FeedbackProvider';
import { SelectedMonthProvider } from '@/providers/SelectedMonthProvider';
import { TodayProvider } from '@/providers/TodayProvider';

import { ErrorBoundary } from './ErrorBoundary';

/** The part of the app that needs an open database. */
export function RunningApp(dataSources: DataSources): ReactNode {
  return (
    <ErrorBoundary>
      <DatabaseProvider {...dataSources}>
        <TodayProvider>
          <SelectedMonthProvider>
            <FeedbackProvider>
              <NotificationsProvider>
                <AppNavigator />
              </NotificationsProvider>
            </FeedbackProvider>
          </SelectedMonthProvider>
        </TodayProvider>
      </DatabaseProvider>
    </ErrorBoundary>
  );
}
