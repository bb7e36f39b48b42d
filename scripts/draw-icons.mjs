// Renders assets/alpaca.svg as the app's icons and splash picture: node scripts/draw-icons.mjs
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium.mjs';

const SAGE = '#3B5F3F';
const drawing = readFileSync('assets/alpaca.svg', 'utf8');

// Android's launchers crop an adaptive icon to its middle two thirds.
const PICTURES = [
  { name: 'icon', side: 1024, ground: `background: ${SAGE}`, inset: '2% 0 -2%' },
  { name: 'adaptive-icon', side: 1024, ground: '', inset: '19% 17% 15%' },
  {
    name: 'splash',
    side: 512,
    ground: `background: ${SAGE}; border: 16px solid ${SAGE}; border-radius: 50%`,
    inset: '4% 0 -4%',
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, side, ground, inset } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<div style="position: fixed; inset: 0; overflow: hidden; ${ground}">
       <div style="position: absolute; inset: ${inset}">${drawing}</div>
     </div>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
