import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { runCommand } from '@sampan/backend/scripts/runCommand';

import { resolveProjectPath } from './tooling/paths';
import { findChromium } from './tooling/prerequisites';

const ICONS = [
  { file: 'mark.png', size: 192, css: '' },
  { file: 'splash.png', size: 512, css: '' },
  // iOS rounds the corners itself.
  { file: 'icon.png', size: 1024, css: '#tile { rx: 0 }' },
  // Android crops an adaptive icon to its central two thirds.
  {
    file: 'adaptive-icon.png',
    size: 1024,
    css: '#tile { display: none } #boat { transform: scale(0.62); transform-origin: center }',
  },
  { file: 'notification-icon.png', size: 96, css: '#tile { display: none } path { fill: #fff }' },
];

/** Renders the PNG icons in mobile/assets from mark.svg. */
runCommand(async () => {
  const svg = readFileSync(resolveProjectPath('mobile/assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({
      path: resolveProjectPath('mobile/assets', file),
      omitBackground: file !== 'icon.png',
    });
  }
  await browser.close();
});
