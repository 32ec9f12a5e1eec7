import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The Chromium that FMD_CHROMIUM or the PATH names. Without one, Playwright uses its own. */
export const findChromium = () =>
  process.env.FMD_CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);
