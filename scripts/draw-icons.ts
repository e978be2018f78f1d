import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './find-chromium';

const SQUARE = 'background:#3B3FD8';
const ROUNDED = `${SQUARE};border-radius:22%`;

/** `share` is the mark's part of the width: smaller where the platform crops the picture to a circle. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, share: 0.7, ground: SQUARE },
  { path: 'assets/adaptive-icon.png', size: 1024, share: 0.46, ground: '' },
  { path: 'assets/splash.png', size: 1024, share: 0.66, ground: '' },
  { path: 'assets/favicon.png', size: 96, share: 0.8, ground: ROUNDED },
  { path: 'pwa/icon-192.png', size: 192, share: 0.7, ground: ROUNDED },
  { path: 'pwa/icon-512.png', size: 512, share: 0.7, ground: ROUNDED },
  { path: 'pwa/icon-maskable.png', size: 512, share: 0.6, ground: SQUARE },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, size, share, ground } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<div style="position:fixed;inset:0;display:grid;padding:${(1 - share) * 50}%;${ground}">${mark}</div>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
