import { formatCount, type Client } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { describeClient } from '../../components/client/describeClient';
import { memoizeButton } from '../../components/memoizeButton';
import { Column } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

type ClientCardProps = { client: Client; onPress: () => void };

export const ClientCard = memoizeButton(PlainClientCard);

function PlainClientCard({ client, onPress }: ClientCardProps) {
  const { name, designCount } = client;
  const description = describeClient(client);
  return (
    <Card aria-label={`${name}, ${formatCount(designCount, 'design')}`} onPress={onPress} style={styles.card}>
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
      </Column>
      {designCount > 0 && <StatusBadge label={String(designCount)} icon="cube-outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
});
