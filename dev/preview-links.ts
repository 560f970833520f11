import type { Links } from '@/services/links';

/** `initialUrl` is a cold start by deep link. Setting `location.hash` to a link is a warm start. */
export function createPreviewLinks(initialUrl: string | null): Links {
  const pendingUrls = [initialUrl];

  return {
    canOpenUrl: async () => navigator.onLine,
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
    // A browser has no app icon.
    async setQuickActions() {},
    consumeInitialUrl: async () => pendingUrls.pop() ?? null,
    subscribeToUrls(listener) {
      const controller = new AbortController();
      addEventListener('hashchange', () => listener(location.hash.slice(1)), {
        signal: controller.signal,
      });
      return () => controller.abort();
    },
  };
}
