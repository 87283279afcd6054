import { Text as NativeText } from 'react-native';
import { palette, type } from '@/helpers/theme';

const HEADINGS = { display: 1, title: 1, heading: 2 };

/** `kind` is a step of the type scale. */
export default function Text({ kind = 'body', color = palette.ink, muted, centred, style, ...props }) {
  return (
    <NativeText
      {...(HEADINGS[kind] && { role: 'heading', 'aria-level': HEADINGS[kind] })}
      style={[
        type[kind],
        { color: muted ? palette.grey : color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
