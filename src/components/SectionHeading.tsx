import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { Row } from './Stack';
import { Text } from './Text';

type SectionHeadingProps = { title: string; variant?: 'title' | 'heading'; trailing?: ReactNode };

export function SectionHeading({ title, variant = 'title', trailing }: SectionHeadingProps) {
  return (
    <Row style={styles.heading}>
      <Text role="heading" variant={variant} isFlexible>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.small } });
