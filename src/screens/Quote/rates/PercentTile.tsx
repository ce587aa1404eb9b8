import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { SPACING } from '../../../constants/layout';
import { FONT_FAMILIES, TYPOGRAPHY } from '../../../constants/typography';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { tileStyles } from './tileStyles';
import type { PercentField } from './usePercentField';

const MAX_TEXT_LENGTH = '300.000'.length;

type PercentTileProps = PercentField & { label: string };

/** The input covers the tile, so that a tap anywhere focuses it. An invisible copy of its text positions the % sign. */
export function PercentTile({ label, value, error, onChangeText, onBlur }: PercentTileProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(TYPOGRAPHY.caption.lineHeight);
  const validBorderColor = isFocused ? colors.text : colors.border;

  return (
    <Card style={[tileStyles.tile, { borderColor: error ? colors.error : validBorderColor }]}>
      <View aria-hidden>
        <Text
          variant="caption"
          color="textSecondary"
          onLayout={event => setLabelHeight(event.nativeEvent.layout.height)}
        >
          {label}
        </Text>
        <Row gap="xsmall">
          <Text variant="control" numberOfLines={1} style={styles.textCopy}>
            {value || '0'}
          </Text>
          <Text variant="control" color="textSecondary">
            %
          </Text>
        </Row>
      </View>
      <TextInput
        aria-label={`${label} percent`}
        accessibilityHint={error}
        value={value}
        placeholder="0"
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[StyleSheet.absoluteFill, tileStyles.tile, styles.input, { paddingTop: SPACING.small + labelHeight }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  textCopy: { opacity: 0 },
  input: { fontFamily: FONT_FAMILIES.semibold },
});
