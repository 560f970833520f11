import type { ColoredIcon } from '@/components/ui/IconTile';
import type { GuideId } from '@/config/guide-ids';

export const GUIDE_ICONS: Record<GuideId, ColoredIcon> = {
  gettingStarted: { icon: 'rocket', color: 'accent' },
  routes: { icon: 'navigate', color: 'seriesBlue' },
  safety: { icon: 'shield-checkmark', color: 'seriesTeal' },
  earnings: { icon: 'trending-up', color: 'seriesPurple' },
  savings: { icon: 'fast-food', color: 'seriesAmber' },
  banks: { icon: 'card', color: 'seriesPink' },
};
