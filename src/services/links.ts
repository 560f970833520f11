import type { DeepLinkId } from '@/config/deep-links';
import type { Unsubscribe } from '@/utils/event-emitter';

export interface Links {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;

  /** Sets the app icon's quick actions. Selecting one arrives as its deep link. */
  setQuickActions(titles: Record<DeepLinkId, string>): Promise<void>;
  /** Resolves to the deep link that launched the app on the first call, and to null afterward. */
  consumeInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
