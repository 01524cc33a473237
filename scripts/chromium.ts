import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Launch options for the system's Chromium: `CHROMIUM_PATH`, or else the first on `PATH`. */
export function systemChromium(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}
