import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (names) =>
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

/** CHROMIUM_PATH, or else a Chromium on PATH. Without either, Playwright uses the one it fetched. */
export const findChromium = () => process.env.CHROMIUM_PATH || onPath(NAMES);

/** The same engine without the browser's own windows, which is quicker. It raises no notifications. */
export const findShell = () => onPath(['chromium-headless-shell']);

// Chromium heeds only the last --disable-features, so this repeats those of Playwright's that matter here. The last two
// would start a renderer for the address bar of every window.
const UNWANTED = [
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect', 'DestroyProfileOnBrowserClose'],
  ...['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'PaintHolding', 'MediaRouter', 'LensOverlay', 'AimEnabled'],
  ...['OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
];

export const launchOptions = () => ({ executablePath: findChromium(), args: [`--disable-features=${UNWANTED}`] });
