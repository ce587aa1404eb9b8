import { formatCount, type Client } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { describeClient } from '../../components/client/describeClient';
import { Icon } from '../../components/Icon';
import { memoizeButton } from '../../components/memoizeButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

type ClientCardProps = { client: Client; onPress: () => void };

export const ClientCard = memoizeButton(PlainClientCard);

function PlainClientCard({ client, onPress }: ClientCardProps) {
  const { name, designCount } = client;
  const description = describeClient(client);
  const designCountLabel = formatCount(designCount, 'design');
  return (
    <Card aria-label={`${name}, ${designCountLabel}`} onPress={onPress} style={styles.card}>
      <Avatar name={name} />
      <Column isFlexible>
        <Text variant="control" numberOfLines={2}>
          {name}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
        {designCount > 0 && (
          <Row gap="xsmall" style={styles.designCount}>
            <Icon name="cube-outline" size="xsmall" color="primary" />
            <Text variant="caption" weight="medium" color="primary">
              {designCountLabel}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
  designCount: { marginTop: SPACING.xxsmall },
});
