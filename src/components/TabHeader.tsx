import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../constants/layout';
import { Column, Row } from './Stack';
import { Text } from './Text';

type TabHeaderProps = {
  title: string;
  actions?: ReactNode;
  /** Search and filters, under the title. */
  children?: ReactNode;
};

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  return (
    <Column gap="small" style={styles.header}>
      <Row style={styles.titleRow}>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit isFlexible>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.small },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
});
