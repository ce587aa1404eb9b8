import {
  getPathAttributes,
  getTextAttributes,
  type DrawingPalette,
  type LabelStyle,
  type Primitive,
} from '@patiowright/core';
import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { TONE_COLORS, type Colors, type Tone } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/typography';
import { useAppTheme } from '../../hooks/useAppTheme';

type DrawingLayerProps = {
  /** In drawing coordinates. */
  primitives: Primitive[];
  /** Any tone but `neutral` highlights the layer, as for a selected or blocked item. */
  tone?: Tone;
};

const LABEL_FONTS: Record<LabelStyle, string> = {
  dimension: FONT_FAMILIES.medium,
  key: FONT_FAMILIES.semibold,
  note: FONT_FAMILIES.regular,
};

function getPalette(colors: Colors, tone: Tone): DrawingPalette {
  const { container, content } = TONE_COLORS[tone];
  return {
    ink: colors[content],
    paper: tone === 'neutral' ? colors.surface : colors[container],
    structure: colors[container],
    recess: colors.border,
    dimension: colors.dimension,
    note: colors.textSecondary,
  };
}

/** Renders core's drawing primitives inside an `Svg`. */
export const DrawingLayer = memo(({ primitives, tone = 'neutral' }: DrawingLayerProps) => {
  const palette = getPalette(useAppTheme().colors, tone);
  return (
    <G>
      {primitives.map((primitive, index) =>
        primitive.kind === 'shape' ? (
          <Path key={index} {...getPathAttributes(primitive, palette)} />
        ) : (
          <Text key={index} fontFamily={LABEL_FONTS[primitive.style]} {...getTextAttributes(primitive, palette)}>
            {primitive.text}
          </Text>
        ),
      )}
    </G>
  );
});
