import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { SeparatedText } from './SeparatedText';
import { Column, Row } from './Stack';
import { Text } from './Text';

type ControlRowProps = { label: string; description?: string; children: ReactNode };

/** A label and its description, with controls such as a Stepper at the end. */
export function ControlRow({ label, description, children }: ControlRowProps) {
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        {description ? (
          <SeparatedText variant="caption" color="textSecondary">
            {description}
          </SeparatedText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
