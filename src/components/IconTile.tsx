import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const TILE_SIZE = 36;

type IconTileProps = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.small } });
