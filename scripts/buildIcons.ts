import path from 'node:path';

import { THEME_COLORS } from '@Constants/theme';
import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/browserOptions';
import {
  CANVAS_SIZE,
  DARK_ICON_COLORS,
  drawSky,
  drawSkyline,
  drawSunClock,
  drawSunClockGlyph,
  type IconColors,
  LIGHT_ICON_COLORS,
  scaleElementsAroundCenter,
  TINTED_ICON_COLORS,
} from './icons/artwork';
import { resolveProjectPath } from './projectFiles';

const OUTPUT_DIRECTORY = resolveProjectPath('assets/images');

/** Android launchers show the central 72 dp of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 72 / 108;

/** Paths on a grid of 24 units. */
const BELL_PATH = 'M4.5 17h15l-1.8-3V9.5a5.7 5.7 0 0 0-11.4 0V14zM10 20.5h4';
const GLOBE_PATH =
  'M12 3a9 9 0 0 0 0 18a9 9 0 0 0 0-18c-5.3 5-5.3 13 0 18c5.3-5 5.3-13 0-18M3 12h18';

const IMAGES: Record<string, { size: number; elements: string }> = {
  icon: { size: 1024, elements: drawIcon(LIGHT_ICON_COLORS) },
  'icon-dark': { size: 1024, elements: drawIcon(DARK_ICON_COLORS) },
  'icon-tinted': { size: 1024, elements: drawIcon(TINTED_ICON_COLORS) },
  'adaptive-background': {
    size: 432,
    elements: scaleElementsAroundCenter(drawSky(LIGHT_ICON_COLORS), ADAPTIVE_SCALE),
  },
  'adaptive-foreground': {
    size: 432,
    elements: scaleElementsAroundCenter(
      drawSunClock(LIGHT_ICON_COLORS) + drawSkyline(LIGHT_ICON_COLORS),
      ADAPTIVE_SCALE,
    ),
  },
  'adaptive-monochrome': {
    size: 432,
    elements: scaleElementsAroundCenter(drawSunClockGlyph(), 0.6),
  },
  splash: { size: 512, elements: drawSplashIcon(LIGHT_ICON_COLORS) },
  'splash-dark': { size: 512, elements: drawSplashIcon(DARK_ICON_COLORS) },
  'notification-icon': { size: 96, elements: scaleElementsAroundCenter(drawSunClockGlyph(), 1.25) },
  'shortcut-new-reminder': { size: 432, elements: drawShortcutIcon(BELL_PATH) },
  'shortcut-add-city': { size: 432, elements: drawShortcutIcon(GLOBE_PATH) },
};

function drawIcon(colors: IconColors): string {
  return drawSky(colors) + drawSunClock(colors) + drawSkyline(colors);
}

function drawSplashIcon(colors: IconColors): string {
  return `
    <clipPath id="corners"><rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="232"/></clipPath>
    <g clip-path="url(#corners)">${drawIcon(colors)}</g>`;
}

function drawShortcutIcon(pathData: string): string {
  const glyph = `
    <path d="${pathData}" transform="scale(${CANVAS_SIZE / 24})" fill="none" stroke-width="1.8"
      stroke="${THEME_COLORS.light.onAccent}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return scaleElementsAroundCenter(glyph, 0.4);
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const [name, { size, elements }] of Object.entries(IMAGES)) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${elements}</svg>`,
      );
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
