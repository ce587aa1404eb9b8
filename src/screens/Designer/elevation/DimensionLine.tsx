import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCenterStyle } from '../../../components/drawing/centerStyle';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../constants/colors';
import { BORDER_WIDTH, RADII, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { Dimension } from './dimensions';

const TONES = {
  neutral: { line: 'borderStrong', pill: 'surface', text: 'textSecondary' },
  dimension: { line: 'dimension', pill: 'dimension', text: 'onPrimary' },
  error: { line: 'error', pill: 'error', text: 'onPrimary' },
} satisfies Record<string, Record<string, ColorName>>;

type DimensionLineProps = { dimension: Dimension; tone: keyof typeof TONES };

const LINE_WIDTH = 1.5;
const TICK_HEIGHT = 10;

export function DimensionLine({ dimension, tone }: DimensionLineProps) {
  const { colors } = useAppTheme();
  const { minX, maxX, y, labelX, labelY = y, text, description, extension } = dimension;
  const lineColor = colors[TONES[tone].line];
  const line = useMemo(() => <View style={[styles.line, { backgroundColor: lineColor }]} />, [lineColor]);

  return (
    <>
      <View style={[styles.ticks, { left: minX, top: y, width: maxX - minX + LINE_WIDTH, borderColor: lineColor }]}>
        {line}
      </View>
      {extension && (
        <View
          style={[
            styles.extension,
            { left: extension.x, top: y, height: Math.max(0, extension.y - y), backgroundColor: lineColor },
          ]}
        />
      )}
      <Text
        aria-label={`${text} ${description}`}
        variant="badge"
        color={TONES[tone].text}
        isTabular
        style={[styles.label, getCenterStyle({ x: labelX, y: labelY }), { backgroundColor: colors[TONES[tone].pill] }]}
      >
        {text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  ticks: {
    position: 'absolute',
    justifyContent: 'center',
    height: TICK_HEIGHT,
    marginTop: -TICK_HEIGHT / 2,
    marginLeft: -LINE_WIDTH / 2,
    borderLeftWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
  line: { height: LINE_WIDTH },
  extension: { position: 'absolute', width: BORDER_WIDTH, marginLeft: -BORDER_WIDTH / 2, opacity: 0.45 },
  label: {
    paddingHorizontal: SPACING.small - BORDER_WIDTH,
    paddingVertical: SPACING.xxsmall,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
