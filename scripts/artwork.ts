// Draws the app's icons into assets/ and public/, in the colours of src/styles.
import { chromium } from '@playwright/test';

import { light } from '../src/styles/colors';
import { systemChromium } from './chromium';

/** A drop of fuel that holds a gauge, on a 100-unit square. */
function mark(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="gauge">
      <rect width="100" height="100" fill="white"/>
      <g fill="none" stroke="black" stroke-width="3.6" stroke-linecap="round">
        <path d="M37 62a13 13 0 0 1 16-13.6"/><path d="M50 62l9-10"/>
      </g>
      <circle cx="50" cy="62" r="4.2" fill="black"/>
    </mask>
    <path mask="url(#gauge)" fill="${light.onSign}"
      d="M50 20C58 31 71 43 71 58a21 21 0 0 1-42 0C29 43 42 31 50 20z"/>
  </g>`;
}

const ground = `<rect width="100" height="100" fill="${light.sign}"/>`;
const border = `<rect x="8" y="8" width="84" height="84" rx="15" fill="none" stroke="${light.onSign}" stroke-width="2.5"/>`;

const icon = ground + border + mark(1);

const PICTURES: [path: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, icon],
  ['assets/icon-foreground.png', 1024, mark(0.8)],
  ['assets/icon-background.png', 1024, ground],
  ['assets/icon-notification.png', 96, mark(1.5)],
  ['public/icon-192.png', 192, icon],
  ['public/icon-512.png', 512, icon],
  ['public/icon-maskable.png', 512, ground + mark(1)],
];

async function main(): Promise<void> {
  const browser = await chromium.launch(systemChromium());
  const page = await browser.newPage();
  for (const [path, size, drawing] of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
