import type { CommunityLink } from '@/config/community-links';

const GROUP = { section: 'supportGroups', language: 'en' } as const;
const CHANNEL = { section: 'officialChannels', language: 'en' } as const;

export const SAMPLE_COMMUNITY_LINKS: readonly CommunityLink[] = [
  { ...GROUP, service: 'whatsapp', name: 'Netlane drivers', url: 'https://example.com/whatsapp' },
  { ...GROUP, service: 'telegram', name: 'Netlane help', url: 'https://example.com/telegram' },
  { ...CHANNEL, service: 'instagram', name: 'Netlane news', url: 'https://example.com/instagram' },
  { ...CHANNEL, service: 'youtube', name: 'Netlane videos', url: 'https://example.com/youtube' },
];
