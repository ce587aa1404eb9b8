import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';

type TitlesProps = { title: string; subtitle: string };

export function PanelRow({ children, ...titles }: TitlesProps & { children?: ReactNode }) {
  return (
    <Row gap="xxsmall">
      <Titles {...titles} />
      {children}
    </Row>
  );
}

const Titles = memo(PlainTitles);

function PlainTitles({ title, subtitle }: TitlesProps) {
  return (
    <Column isFlexible style={styles.titles}>
      <Text weight="semibold" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ titles: { marginRight: SPACING.xsmall } });
