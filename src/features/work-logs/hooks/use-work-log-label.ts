import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import type { WorkLog } from '../schema';
import { splitDuration } from '../utils/duration';

/** Returns the duration ("7 h 30 min"), or else the distance. Null without a work log. */
export function useWorkLogLabel(workLog: WorkLog | null | undefined): string | null {
  const { hourUnit, minuteUnit } = useMessages().workLogs;
  const { formatDistance } = useFormatters();
  if (!workLog) return null;
  if (workLog.durationMinutes === null) return formatDistance(workLog.distanceKm ?? 0);

  const { hours, minutes } = splitDuration(workLog.durationMinutes);
  const durationParts = [
    hours > 0 && `${hours} ${hourUnit}`,
    minutes > 0 && `${minutes} ${minuteUnit}`,
  ];
  return durationParts.filter(Boolean).join(' ');
}
