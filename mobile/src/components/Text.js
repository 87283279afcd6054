import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';
import { growingTo, palette, type } from '@/helpers/theme';

const HEADINGS = { display: 1, title: 1, heading: 2 };

/** Inside a one-line row, text is cut short rather than wrapped. */
export const OneLine = createContext(false);

/** `kind` is a step of the type scale. `most` limits how many times larger the system's text size can make it. */
export default function Text({ kind = 'body', color = palette.ink, muted, centred, most, style, ...props }) {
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
    />
  );
}
