import Svg, { Ellipse } from 'react-native-svg';
import { LIGHT_COLORS } from '../../../constants/colors';

const SIZE = { width: 168, height: 72 };
const CENTER = { cx: SIZE.width / 2, cy: SIZE.height / 2 };
const RING = { ...CENTER, rx: 80, ry: 30, strokeWidth: 3 };
const DOT = { ...CENTER, rx: 11, ry: 4.5 };
const SEARCH_DASHES = [10, 10];

/** Marks the center of the camera's view. Its colors are fixed, because the color scheme does not affect the camera. */
export function Reticle({ hasGround }: { hasGround: boolean }) {
  return (
    <Svg {...SIZE}>
      <Ellipse
        {...RING}
        fill={LIGHT_COLORS.backdrop}
        stroke={LIGHT_COLORS.surface}
        strokeLinecap="round"
        strokeDasharray={hasGround ? undefined : SEARCH_DASHES}
      />
      {hasGround && <Ellipse {...DOT} fill={LIGHT_COLORS.surface} />}
    </Svg>
  );
}
