import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-quic', '--font-render-hinting=none'],
};

/** Mobile emulation enables touch events and the text scaling of the `fontScale` parameter. */
export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
};
