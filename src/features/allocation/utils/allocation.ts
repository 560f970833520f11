import { sumBy } from '@/utils/numbers';

import { TOTAL_PERCENT, type Bucket, type BucketKey } from '../schema';

/** Cents per bucket. */
export type Allocation = Record<BucketKey, number>;

export function sumPercents(buckets: readonly Bucket[]): number {
  return sumBy(buckets, (bucket) => bucket.percent);
}

/** Rounds each share down and leaves the remainder in profit, so the sum is `earningsCents`. */
export function calculateAllocation(earningsCents: number, buckets: readonly Bucket[]): Allocation {
  const allocation = {
    fuel: 0,
    maintenance: 0,
    pension: 0,
    vacation: 0,
    savings: 0,
    profit: earningsCents,
  };
  for (const { key, percent } of buckets) {
    if (key === 'profit') continue;
    allocation[key] = Math.floor((earningsCents * percent) / TOTAL_PERCENT);
    allocation.profit -= allocation[key];
  }
  return allocation;
}
