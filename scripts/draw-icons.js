import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '../mobile/src/helpers/mark.js';
import { ROOT } from './steps.js';

// Draws the icon, the splash and adaptive mark, and Android's tray icon. Run it after changing the mark.

const ICONS = {
  icon: { size: 1024, margin: 26, ground: '#4A7C28' },
  mark: { size: 1024, margin: 52, ground: 'none' },
  tray: { size: 96, margin: 4, ground: 'none' },
};

for (const [name, { size, margin, ground }] of Object.entries(ICONS)) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK.board}" fill="#fff" stroke-width="4"/>
      <path d="${MARK.tick}" stroke-width="11"/><path d="${MARK.tassel}" stroke-width="5"/>
    </g></svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(ROOT, 'mobile/assets', `${name}.png`));
}
