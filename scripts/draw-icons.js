import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '../mobile/src/helpers/mark.js';
import { ROOT } from './steps.js';

// Draws the icon, the splash and adaptive mark, Android's tray icon, and a browser's icons for the home screen. Run it
// after changing the mark.

const GREEN = '#4A7C28';
const ICONS = {
  'assets/icon': { size: 1024, margin: 26, ground: GREEN },
  'assets/mark': { size: 1024, margin: 52, ground: 'none' },
  'assets/tray': { size: 96, margin: 4, ground: 'none' },
  'public/icons/192': { size: 192, margin: 26, ground: GREEN },
  'public/icons/512': { size: 512, margin: 26, ground: GREEN },
  'public/icons/maskable': { size: 512, margin: 42, ground: GREEN },
};

for (const [name, { size, margin, ground }] of Object.entries(ICONS)) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK.board}" fill="#fff" stroke-width="4"/>
      <path d="${MARK.tick}" stroke-width="11"/><path d="${MARK.tassel}" stroke-width="5"/>
    </g></svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(ROOT, 'mobile', `${name}.png`));
}
