import { createContext, use } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { growingTo, palette, type } from '@/helpers/theme';

const HEADINGS = { display: 1, title: 1, heading: 2 };

/** Inside a one-line row, text is cut short rather than wrapped. */
export const OneLine = createContext(false);

const TIME_RANGE = /(\d\d:\d\d–\d\d:\d\d)/;
const UNBROKEN = { whiteSpace: 'nowrap' };

/** A browser would break "08:30–15:30" at its dash. */
function keepTimesWhole(words) {
  if (Platform.OS !== 'web' || typeof words !== 'string' || !TIME_RANGE.test(words)) return words;
  return words.split(TIME_RANGE).map((part, index) =>
    index % 2 ? (
      <span key={index} style={UNBROKEN}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}

/** `kind` is a step of the type scale. `most` limits how many times larger the system's text size can make it. */
export default function Text({ kind = 'body', color = palette.ink, muted, centred, most, style, children, ...props }) {
  const limit = most && growingTo(most, kind);
  return (
    <NativeText
      numberOfLines={use(OneLine) ? 1 : undefined}
      {...(HEADINGS[kind] && { role: 'heading', 'aria-level': HEADINGS[kind] })}
      {...limit}
      style={[
        type[kind],
        { color: muted ? palette.grey : color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        limit?.style,
        style,
      ]}
      {...props}
    >
      {keepTimesWhole(children)}
    </NativeText>
  );
}
