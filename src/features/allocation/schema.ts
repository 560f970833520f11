import { z } from 'zod/v3';

export const BUCKET_KEYS = [
  'fuel',
  'maintenance',
  'pension',
  'vacation',
  'savings',
  'profit',
] as const;
export type BucketKey = (typeof BUCKET_KEYS)[number];

export const TOTAL_PERCENT = 100;

export const bucketSchema = z.object({
  key: z.enum(BUCKET_KEYS),
  percent: z.number().int().min(0).max(TOTAL_PERCENT),
  order: z.number().int().safe(),
});

export type Bucket = z.output<typeof bucketSchema>;

export const DEFAULT_PERCENTS: Record<BucketKey, number> = {
  fuel: 25,
  maintenance: 10,
  pension: 5,
  vacation: 5,
  savings: 10,
  profit: 45,
};
