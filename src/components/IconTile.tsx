import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const TILE_SIZE = 36;
const COMPACT_TILE_SIZE = 24;

type IconTileProps = { icon: IconName; tone?: Tone; isCompact?: boolean };

export function IconTile({ icon, tone = 'neutral', isCompact }: IconTileProps) {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, isCompact && styles.compact, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={isCompact ? 'xsmall' : 'medium'} color={content} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.small },
  compact: { width: COMPACT_TILE_SIZE, height: COMPACT_TILE_SIZE, borderRadius: RADII.pill },
});
