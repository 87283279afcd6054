import Svg, { G, Path, Rect } from 'react-native-svg';
import { MARK } from '@/helpers/mark';
import { palette } from '@/helpers/theme';

export default function Logo({ size = 38 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-22 -22 144 144">
      <Rect x={-22} y={-22} width={144} height={144} rx={42} fill={palette.leafFill} />
      <G fill="none" stroke={palette.paper} strokeLinecap="round" strokeLinejoin="round">
        <Path d={MARK.board} fill={palette.paper} strokeWidth={4} />
        <Path d={MARK.tick} strokeWidth={11} />
        <Path d={MARK.tassel} strokeWidth={5} />
      </G>
    </Svg>
  );
}
