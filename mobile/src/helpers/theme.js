import { Platform } from 'react-native';

export const palette = {
  leaf: '#689F38', // Decoration only: white text on it is 3.2:1.
  leafFill: '#4A7C28',
  leafDeep: '#33691E',
  meadow: '#C5E1A5',
  mint: '#DCEDC8',
  mist: '#F1F8E9',
  violet: '#512DA8',
  violetDeep: '#311B92',
  violetTint: '#EDE7F6',
  amber: '#F3B02D',
  amberDeep: '#6B4700',
  amberTint: '#FFF3D6',
  red: '#D62F0F',
  redDeep: '#A32309',
  redTint: '#FDECE8',
  ink: '#2D2D2D',
  grey: '#6B6B6B',
  outline: '#8C8C8C',
  line: '#E4E4E4',
  field: '#F7F7F7',
  paper: '#FFFFFF',
  shade: 'rgba(0, 0, 0, 0.45)',
};

/** For tags, notices and toasts: a tint with the text that is readable on it, and a fill for white text. */
export const tones = {
  good: { tint: palette.mint, text: palette.leafDeep, fill: palette.leafFill, icon: 'checkmark-circle' },
  news: { tint: palette.violetTint, text: palette.violetDeep, fill: palette.violet, icon: 'notifications' },
  warn: { tint: palette.amberTint, text: palette.amberDeep, fill: '#8A5C00', icon: 'alert-circle' },
  bad: { tint: palette.redTint, text: palette.redDeep, fill: palette.red, icon: 'close-circle' },
  plain: { tint: palette.line, text: palette.ink, fill: palette.grey, icon: 'information-circle' },
};

const web = Platform.OS === 'web';

// Phones scale text with the system's size by themselves. Browsers do so only for sizes in rem.
const scalable = (points) => (web ? `${points / 16}rem` : points);

const face = (font, size, leading) => ({
  fontFamily: web ? `${font}, system-ui, sans-serif` : font,
  fontSize: scalable(size),
  lineHeight: scalable(leading),
  // A browser would let one long word, such as a link, push text out of its row.
  ...(web && { maxWidth: '100%' }),
});

export const type = {
  display: face('Inter_800ExtraBold', 28, 34),
  title: face('Inter_800ExtraBold', 22, 28),
  heading: face('Inter_800ExtraBold', 18, 24),
  strong: face('Inter_600SemiBold', 16, 22),
  body: face('Inter_400Regular', 16, 23),
  small: face('Inter_400Regular', 14, 20),
  smallStrong: face('Inter_600SemiBold', 14, 20),
};

/** For the few labels that have no room to wrap: props that let text grow with the system's size only so far. */
export const growingTo = (most, kind) =>
  web
    ? { style: { fontSize: `min(${type[kind].fontSize}, ${parseFloat(type[kind].fontSize) * 16 * most}px)` } }
    : { maxFontSizeMultiplier: most };

/** The style with which a MovingView eases to each new value of `property`. */
export const easing = (property, ms) => ({ transitionProperty: property, transitionDuration: `${ms}ms` });

export const TOUCH = 44;
export const GUTTER = 16;
export const COLUMN = { width: '100%', maxWidth: 620, alignSelf: 'center' };
export const DESK_COLUMN = { ...COLUMN, maxWidth: 1280 };
export const SHADOW = { boxShadow: '2px 6px 16px rgba(51, 105, 30, 0.12)' };
