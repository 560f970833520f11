import type { Links } from '@/services/links';

export const previewLinks: Links = {
  canOpenUrl: async () => navigator.onLine,
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
};
