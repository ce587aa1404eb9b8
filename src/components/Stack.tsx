import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../constants/layout';

type StackProps = ViewProps & {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ gap = 'small', align = 'center', style, ...stackProps }: StackProps) {
  return <Column {...stackProps} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
