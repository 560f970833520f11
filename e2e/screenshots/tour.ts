import type { Messages } from '@/i18n/messages/en';

import type { AppPage } from '../app-page';

/** What a tour needs to visit screens and states in any language, and capture each. */
export interface TourContext {
  app: AppPage;
  messages: Messages;
  launchApp: (query?: string) => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
}
