import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DragIndicator } from '../DragIndicator';
import { Icon } from '../Icon';
import { InsetPressable } from '../InsetPressable';
import { SeparatedText } from '../SeparatedText';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export type SheetHeaderContent = {
  title: string;
  /** `heading` sets the title in Inter, for a name that a user typed. */
  titleVariant?: 'title' | 'heading';
  subtitle?: string;
  /** Shown after the title, such as a StatusBadge. */
  titleAccessory?: ReactNode;
  onClose: () => void;
};

/** BottomSheet takes its drag handle as a component type, so the header's content reaches it through a context. */
export const SheetHeaderContext = createContext<(SheetHeaderContent & Pick<ViewProps, 'onLayout'>) | null>(null);

export function SheetHeader() {
  const { colors } = useAppTheme();
  const content = useContext(SheetHeaderContext);
  if (!content) {
    throw new Error('SheetHeader must be rendered inside a SheetHeaderContext provider');
  }
  const { title, titleVariant = 'title', subtitle, titleAccessory, onClose, onLayout } = content;

  return (
    <View onLayout={onLayout} style={styles.header}>
      <DragIndicator />
      <Row>
        <Column isFlexible style={subtitle ? styles.titles : null}>
          <Row>
            <Text role="heading" variant={titleVariant} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </Row>
          {subtitle ? (
            <SeparatedText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </SeparatedText>
          ) : null}
        </Column>
        <InsetPressable
          aria-label="Close"
          onPress={onClose}
          shapeStyle={[styles.closeButton, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon name="close" />
        </InsetPressable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xsmall,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.xxsmall,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.medium,
  },
  titles: { paddingVertical: SPACING.xsmall },
  title: { flexShrink: 1 },
  closeButton: { borderRadius: RADII.pill },
});
