import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { FONT_FAMILIES } from '../constants/typography';
import { useAppTheme } from '../hooks/useAppTheme';

const SIZES = {
  medium: { diameter: 40, fontSize: 15 },
  large: { diameter: 64, fontSize: 24 },
} as const;
const MAX_INITIAL_COUNT = 2;

type AvatarProps = { name: string; size?: keyof typeof SIZES; tone?: Tone };

function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/[\s&]+/)
    .slice(0, MAX_INITIAL_COUNT);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 'medium', tone = 'primary' }: AvatarProps) {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  const { diameter, fontSize } = SIZES[size];
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={getInitials(name)}
        size={diameter}
        color={colors[content]}
        maxFontSizeMultiplier={1}
        labelStyle={[styles.label, { fontSize, lineHeight: diameter }]}
        style={{ backgroundColor: colors[container] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ label: { fontFamily: FONT_FAMILIES.semibold } });
