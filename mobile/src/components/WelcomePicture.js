import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '@/helpers/theme';

const WINDOWS = [52, 82, 172, 202].flatMap((x) => [150, 182].map((y) => [x, y]));

/** A school at sunrise, and a phone with the morning's job on it. */
export default function WelcomePicture() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 250" preserveAspectRatio="xMidYMax meet">
      <Circle cx={70} cy={84} r={44} fill={palette.amber} opacity={0.3} />
      <Circle cx={70} cy={84} r={30} fill={palette.amber} />
      <Path d="M150 46h50a12 12 0 0 0-10-19 17 17 0 0 0-32 2 9 9 0 0 0-8 17Z" fill={palette.paper} />
      <Path d="M0 250c30-50 110-46 180-34s140-14 180 34Z" fill={palette.leaf} />
      <Rect x={38} y={136} width={198} height={92} rx={6} fill={palette.paper} />
      <Path d="M28 140h218l-22-30H50Z" fill={palette.leafDeep} />
      <Path
        d="M110 228V104l27-28 27 28v124Z"
        fill={palette.mist}
        stroke={palette.leafDeep}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={137} cy={122} r={15} fill={palette.paper} stroke={palette.leafDeep} strokeWidth={3} />
      <Path d="m134 131 3-9h-11" fill="none" stroke={palette.ink} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M124 228v-34a13 13 0 0 1 26 0v34Z" fill={palette.violet} />
      {WINDOWS.map(([x, y]) => (
        <Rect key={`${x} ${y}`} x={x} y={y} width={20} height={22} rx={4} fill={palette.amber} />
      ))}
      <G transform="rotate(8 285 150)">
        <Rect x={240} y={66} width={92} height={168} rx={16} fill={palette.ink} />
        <Rect x={246} y={72} width={80} height={156} rx={11} fill={palette.mist} />
        <Rect
          x={222}
          y={98}
          width={116}
          height={78}
          rx={13}
          fill={palette.paper}
          stroke={palette.mint}
          strokeWidth={2}
        />
        <Rect x={232} y={108} width={22} height={24} rx={6} fill={palette.violet} />
        <Path d="M264 114h58M264 127h38" stroke={palette.outline} strokeWidth={6} strokeLinecap="round" />
        <Rect x={232} y={142} width={96} height={25} rx={12.5} fill={palette.leafFill} />
        <Path
          d="m271 154 7 6 11-11"
          fill="none"
          stroke={palette.paper}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
