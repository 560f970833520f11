export interface CommunityLink {
  section: 'supportGroups' | 'officialChannels';
  service: 'whatsapp' | 'telegram' | 'instagram' | 'youtube' | 'reddit' | 'web';
  name: string;
  /** Only https: canOpenURL rejects schemes such as "whatsapp:" that the build does not declare. */
  url: `https://${string}`;
  language: 'en' | 'pt' | 'es';
  /** Set it on a community that Netlane's publisher does not run. */
  isIndependent?: true;
}

const PUBLIC_GROUP = {
  section: 'supportGroups',
  service: 'reddit',
  language: 'en',
  isIndependent: true,
} as const;

/** The publisher adds its own groups and channels here, one entry each. */
export const COMMUNITY_LINKS: readonly CommunityLink[] = [
  {
    ...PUBLIC_GROUP,
    name: 'r/couriersofreddit',
    url: 'https://www.reddit.com/r/couriersofreddit/',
  },
  { ...PUBLIC_GROUP, name: 'r/uberdrivers', url: 'https://www.reddit.com/r/uberdrivers/' },
  {
    ...PUBLIC_GROUP,
    name: 'r/doordash_drivers',
    url: 'https://www.reddit.com/r/doordash_drivers/',
  },
  { ...PUBLIC_GROUP, name: 'UberPeople', url: 'https://www.uberpeople.net/', service: 'web' },
  { ...PUBLIC_GROUP, name: 'r/motoca', url: 'https://www.reddit.com/r/motoca/', language: 'pt' },
];
