import { View } from 'react-native';
import Svg, { Circle, Polyline, Text } from 'react-native-svg';
import { palette, type } from '@/helpers/theme';

const [WIDTH, HEIGHT, MARGIN] = [320, 200, 34];

/** The line's points fitted into the picture, with north up and the same scale both ways. */
function project(line, height) {
  const squeeze = Math.cos((line[0][0] * Math.PI) / 180);
  const [xs, ys] = [line.map(([, lng]) => lng * squeeze), line.map(([lat]) => -lat)];
  const extent = (values) => [Math.min(...values), Math.max(...values)];
  const [[left, right], [top, bottom]] = [extent(xs), extent(ys)];
  const scale = Math.min((WIDTH - 2 * MARGIN) / (right - left), (height - 2 * MARGIN) / (bottom - top), 1e6);
  return xs.map((x, at) => [
    WIDTH / 2 + (x - (left + right) / 2) * scale,
    height / 2 + (ys[at] - (top + bottom) / 2) * scale,
  ]);
}

const End = ({ at: [x, y], color, title, below }) => (
  <>
    <Circle cx={x} cy={y} r={8} fill={color} stroke={palette.paper} strokeWidth={3} />
    <Text
      x={x}
      y={y + (below ? 25 : -15)}
      textAnchor="middle"
      fontSize={13}
      fontFamily={type.strong.fontFamily}
      fill={palette.ink}
    >
      {title}
    </Text>
  </>
);

/** The route's shape without a map behind it. `line` is `[lat, lng]` pairs. */
export default function RouteSketch({ line, straight, label }) {
  // A straight line has little to show.
  const height = straight ? HEIGHT * 0.6 : HEIGHT;
  const points = project(line, height);
  const [start, end] = [points[0], points.at(-1)];
  return (
    <View role="img" aria-label={label} style={[MAP_FRAME, { aspectRatio: WIDTH / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={palette.violet}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={straight ? '2 10' : undefined}
        />
        <End at={start} color={palette.violet} title="Start" below={start[1] >= end[1]} />
        <End at={end} color={palette.leafFill} title="School" below={start[1] < end[1]} />
      </Svg>
    </View>
  );
}

export const MAP_FRAME = {
  aspectRatio: WIDTH / HEIGHT,
  overflow: 'hidden',
  borderRadius: 16,
  backgroundColor: palette.mist,
};
