import type { ReactNode } from 'react';

import type { Database } from '@/database/database';
import { NotificationsProvider } from '@/features/vehicles/notifications/NotificationsProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { DatabaseProvider } from '@/providers/DatabaseProvider';
import { FeedbackProvider } from '@/providers/FeedbackProvider';
import { SelectedMonthProvider } from '@/providers/SelectedMonthProvider';
import { TodayProvider } from '@/providers/TodayProvider';

import { ErrorBoundary } from './ErrorBoundary';

/** The part of the app that needs an open database. */
export function RunningApp({ database }: { database: Database }): ReactNode {
  return (
    <ErrorBoundary>
      <DatabaseProvider database={database}>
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
