import { convertFromKm, type DistanceUnit } from '@/utils/distance';

export interface NumberFormatters {
  distanceUnit: DistanceUnit;
  /** Groups digits and rounds to one decimal at most. */
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  /** Rounds to a whole number of `distanceUnit`; null gives an empty string. */
  formatDistanceValue: (distanceKm: number | null) => string;
  /** Like `formatDistanceValue`, followed by the unit. */
  formatDistance: (distanceKm: number) => string;
}

export function createNumberFormatters(
  locale: string,
  distanceUnit: DistanceUnit,
): NumberFormatters {
  const format = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
    numberingSystem: 'latn',
  });

  function formatDistanceValue(distanceKm: number | null): string {
    if (distanceKm === null) return '';
    return format.format(Math.round(convertFromKm(distanceKm, distanceUnit)));
  }

  return {
    distanceUnit,
    formatNumber: (value) => format.format(value),
    formatPercent: (percent) => `${format.format(percent)}%`,
    formatDistanceValue,
    formatDistance: (distanceKm) => `${formatDistanceValue(distanceKm)}\u00a0${distanceUnit}`,
  };
}
