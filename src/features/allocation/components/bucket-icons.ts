import type { ColoredIcon } from '@/components/ui/IconTile';

import type { BucketKey } from '../schema';

export const BUCKET_ICONS: Record<BucketKey, ColoredIcon> = {
  fuel: { icon: 'flame', color: 'seriesBlue' },
  maintenance: { icon: 'construct', color: 'seriesTeal' },
  pension: { icon: 'shield-checkmark', color: 'seriesPurple' },
  vacation: { icon: 'sunny', color: 'seriesAmber' },
  savings: { icon: 'trending-up', color: 'seriesPink' },
  profit: { icon: 'wallet', color: 'seriesGreen' },
};
