import { LAYOUT_LABELS, LAYOUTS, type Layout } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SelectableCard } from '../SelectableCard';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const GLYPH_SIZE = { width: 52, height: 40 };
/** A stroke with round joins rounds the corners of each glyph. */
const GLYPH_STROKE_WIDTH = 4;

const GLYPH_PATHS: Record<Layout, string> = {
  straight: 'M3 15h46v10H3z',
  L: 'M8 4h36v9H17v23H8z',
  U: 'M5 4h42v32h-9V13H14v23H5z',
  island: 'M11 16h30v15H11zM15 8h2v1h-2zM25 8h2v1h-2zM35 8h2v1h-2z',
};

type LayoutPickerProps = { value: Layout; onChange: (layout: Layout) => void };

export function LayoutPicker({ value, onChange }: LayoutPickerProps) {
  const { colors } = useAppTheme();
  const gap = useIsNarrowWindow() ? 'xsmall' : 'small';
  return (
    <Row role="radiogroup" aria-label="Layout" align="stretch" gap={gap}>
      {LAYOUTS.map(layout => (
        <SelectableCard
          key={layout}
          label={LAYOUT_LABELS[layout]}
          isSelected={layout === value}
          onPress={() => onChange(layout)}
          style={styles.card}
        >
          <Column gap="small" align="center" style={styles.content}>
            <Svg {...GLYPH_SIZE} color={layout === value ? colors.primary : colors.borderStrong}>
              <Path
                d={GLYPH_PATHS[layout]}
                fill="currentColor"
                stroke="currentColor"
                strokeWidth={GLYPH_STROKE_WIDTH}
                strokeLinejoin="round"
              />
            </Svg>
            <Text variant="badge" weight="medium" numberOfLines={1} adjustsFontSizeToFit>
              {LAYOUT_LABELS[layout]}
            </Text>
          </Column>
        </SelectableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { paddingTop: SPACING.large, paddingBottom: SPACING.medium },
});
