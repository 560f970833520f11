import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { COLORS } from '@/theme/colors';

import { CHROMIUM_OPTIONS } from '../e2e/browser-options';

interface IconDefinition {
  name: string;
  size: number;
  svg: string;
  /** The width of `svg` as a fraction of `size`. */
  scale: number;
  color: string;
  background?: string;
}

function createArrowSvg(path: string): string {
  return `<svg viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2.5"
    stroke-linecap="round" stroke-linejoin="round"><path d="${path}"/></svg>`;
}

const { light, dark } = COLORS;
const MARK = { svg: readFileSync('assets/mark.svg', 'utf8'), color: light.onPrimary };
const TILE = {
  ...MARK,
  scale: 0.66,
  background: `linear-gradient(200deg, ${light.primary} 20%, ${dark.selectedSurface})`,
};
// Android masks an adaptive icon to a circle of 61% of its width.
const ADAPTIVE = { size: 432, scale: 0.48 };

const ICONS: IconDefinition[] = [
  { name: 'icon', size: 1024, ...TILE },
  { name: 'logo', size: 216, ...TILE },
  { name: 'adaptive-icon', ...ADAPTIVE, ...MARK },
  { name: 'notification-icon', size: 96, scale: 1, ...MARK },
  { name: 'splash-light', size: 512, scale: 0.8, ...MARK, color: light.primary },
  { name: 'splash-dark', size: 512, scale: 0.8, ...MARK, color: dark.accent },
  {
    name: 'shortcut-earning',
    ...ADAPTIVE,
    svg: createArrowSvg('M12 5v14m-6-6 6 6 6-6'),
    color: light.positive,
  },
  {
    name: 'shortcut-expense',
    ...ADAPTIVE,
    svg: createArrowSvg('M12 19V5m-6 6 6-6 6 6'),
    color: light.negative,
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  for (const { name, size, svg, scale, color, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { height: 100vh; margin: 0; display: grid; place-items: center; background: ${background} }
      svg { width: ${scale * size}px; color: ${color} }
    </style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
