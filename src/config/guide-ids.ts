export const GUIDE_IDS = [
  'gettingStarted',
  'routes',
  'safety',
  'earnings',
  'savings',
  'banks',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];
