import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or else a Chromium on PATH. Without either, Playwright uses the one it fetched. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

// Chromium heeds only the last --disable-features, so this repeats those of Playwright's that matter here. The last two
// would start a renderer for the address bar of every window.
const UNWANTED = [
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect', 'DestroyProfileOnBrowserClose'],
  ...['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'PaintHolding', 'MediaRouter', 'LensOverlay', 'AimEnabled'],
  ...['OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
];

export const launchOptions = () => ({ executablePath: findChromium(), args: [`--disable-features=${UNWANTED}`] });
