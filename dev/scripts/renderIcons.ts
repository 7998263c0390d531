import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS_BY_SCHEME } from '@/theme/colors';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_STROKE_WIDTH } from '@/theme/logo';

import { getLaunchOptions } from './chromium';
import { ROOT_DIRECTORY, runScript } from './processes';

/** `margin` is in logo units; a null `cornerRadius` leaves the background transparent. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, margin: 0, cornerRadius: 0 },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 26, cornerRadius: null },
  { fileName: 'splash-icon.png', size: 512, margin: 0, cornerRadius: LOGO_CORNER_RADIUS },
  { fileName: 'favicon.png', size: 96, margin: 0, cornerRadius: LOGO_CORNER_RADIUS },
  { fileName: 'notification-icon.png', size: 96, margin: -12, cornerRadius: null, strokeColor: 'white' },
];

runScript(async () => {
  const { accentFill, onAccentFill } = COLORS_BY_SCHEME.dark;
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, size, margin, cornerRadius, strokeColor = onAccentFill } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">
      <svg viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}" style="display:block">
        ${cornerRadius === null ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${accentFill}"/>`}
        <path d="${LOGO_PATH}" fill="none" stroke="${strokeColor}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
      </svg></body>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', fileName),
      omitBackground: cornerRadius !== 0,
    });
  }
  await browser.close();
});
