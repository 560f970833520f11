import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

function findChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
};

export const PHONE_OPTIONS = {
  baseURL: `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Sao_Paulo',
} satisfies BrowserContextOptions;
