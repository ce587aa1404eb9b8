import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { FadeOnChange } from './FadeOnChange';
import { ListGroup } from './ListGroup';
import { Column } from './Stack';
import { Text } from './Text';

/** A ListGroup under a small heading, as in a settings screen. It fades in when it gains or loses a row. */
export function ListSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="small">
      <Text role="heading" variant="label" weight="semibold" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <FadeOnChange contentKey={String(Children.toArray(children).length)}>
        <ListGroup>{children}</ListGroup>
      </FadeOnChange>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.small, marginHorizontal: SPACING.xsmall } });
