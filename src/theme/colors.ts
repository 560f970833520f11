import type { ColorScheme } from '@/config/settings';

const lightColors = {
  background: '#F6F8FB',
  card: '#FFFFFF',
  insetSurface: '#EEF2F7',
  border: '#DFE6EE',
  summaryCard: '#EAF3FF',
  summaryBorder: '#BBD4F2',
  selectedSurface: '#E3EDFF',
  text: '#14213A',
  textMuted: '#55657C',
  neutral: '#5F6368',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#0A63AE',
  positive: '#11733A',
  positiveTint: '#DFF5E7',
  negative: '#B81D2D',
  negativeTint: '#FDE8EA',
  warning: '#855600',
  warningTint: '#FFF2D6',
  scrim: '#07121F80',
  seriesBlue: '#2563EB',
  seriesTeal: '#0B7F93',
  seriesPurple: '#7C4DDB',
  seriesAmber: '#A8650A',
  seriesPink: '#C23B7E',
  seriesGreen: '#158443',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#07121F',
  card: '#0F2133',
  insetSurface: '#183049',
  border: '#243E57',
  summaryCard: '#0B2644',
  summaryBorder: '#1B4A76',
  selectedSurface: '#14386B',
  text: '#F2F6FB',
  textMuted: '#A0B3C8',
  neutral: '#ADB1B6',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#56C8F0',
  positive: '#3DDC84',
  positiveTint: '#0E3529',
  negative: '#FF8F97',
  negativeTint: '#40222C',
  warning: '#F5C15B',
  warningTint: '#392E17',
  scrim: '#02070DB8',
  seriesBlue: '#6C9DFF',
  seriesTeal: '#45CBE0',
  seriesPurple: '#B69BFF',
  seriesAmber: '#F5B34B',
  seriesPink: '#F58CC0',
  seriesGreen: '#3DDC84',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

// Ordered so that consecutive colors are far apart in hue.
const CHART_SERIES: readonly ColorName[] = [
  'seriesBlue',
  'seriesAmber',
  'seriesPink',
  'seriesTeal',
  'seriesPurple',
  'seriesGreen',
];

export function getSeriesColor(colorIndex: number): ColorName {
  return CHART_SERIES[colorIndex % CHART_SERIES.length] ?? 'seriesBlue';
}

/** Returns the `#RRGGBB` color at 16% opacity, for the surface behind an icon of that color. */
export function getTint(color: string): string {
  return `${color}29`;
}
