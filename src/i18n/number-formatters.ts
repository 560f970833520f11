import { convertFromKm, type DistanceUnit } from '@/utils/distance';

export interface NumberFormatters {
  distanceUnit: DistanceUnit;
  /** Groups digits and rounds to one decimal at most. */
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  /** Returns the editable text of a distance field; null gives an empty field. */
  formatDistanceInput: (distanceKm: number | null) => string;
  /** Rounds to a whole number of `distanceUnit`. */
  formatDistanceValue: (distanceKm: number) => string;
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

  function roundDistance(distanceKm: number): number {
    return Math.round(convertFromKm(distanceKm, distanceUnit));
  }

  function formatDistanceValue(distanceKm: number): string {
    return format.format(roundDistance(distanceKm));
  }

  return {
    distanceUnit,
    formatNumber: (value) => format.format(value),
    formatPercent: (percent) => `${format.format(percent)}%`,
    formatDistanceInput: (distanceKm) =>
      distanceKm === null ? '' : String(roundDistance(distanceKm)),
    formatDistanceValue,
    formatDistance: (distanceKm) => `${formatDistanceValue(distanceKm)}\u00a0${distanceUnit}`,
  };
}
