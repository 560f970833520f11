import { getNetSign } from '@/utils/money';

import type { BadgeProps } from './Badge';

const NET_TONES = { profit: 'positive', zero: 'neutral', loss: 'negative' } as const;

/** Returns green for a profit, gray for zero and red for a loss. */
export function getNetTone(netCents: number): BadgeProps['tone'] {
  return NET_TONES[getNetSign(netCents)];
}
