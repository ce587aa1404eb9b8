import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../constants/colors';
import { Row } from './Stack';
import { Text } from './Text';

const MARK_SIZE = 34;
const COUNTER_PATH = 'M13 13h9v29h29v9H13z';
const FLAME_PATH = 'M39 12c1 6 9 9 9 17a9.5 9 0 0 1-19 0c0-3 1.5-5.5 3.5-7 .3 2 1 3 2.3 3.5C34 20 35.5 15 39 12z';

/** The mark keeps the app icon's colors in both themes. */
export function Logo() {
  return (
    <Row gap="medium">
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={LIGHT_COLORS.primary} />
        <Path d={COUNTER_PATH} fill={LIGHT_COLORS.onPrimary} />
        <Path d={FLAME_PATH} fill={LIGHT_COLORS.onPrimary} />
      </Svg>
      <Text variant="title">Patiowright</Text>
    </Row>
  );
}
