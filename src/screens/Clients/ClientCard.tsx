import { formatCount } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { describeClient } from '../../components/client/describeClient';
import { formatClientStatus } from '../../components/client/formatClientStatus';
import { Icon } from '../../components/Icon';
import { memoizeButton } from '../../components/memoizeButton';
import { Column, Row } from '../../components/Stack';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { LocalClient } from '../../store/clients/localClient';
import { ClientPicture } from './ClientPicture';

type ClientCardProps = { client: LocalClient; onPress: () => void };

export const ClientCard = memoizeButton(PlainClientCard);

function PlainClientCard({ client, onPress }: ClientCardProps) {
  const { name, designCount, saveStatus } = client;
  const description = describeClient(client);
  const label = [name, formatCount(designCount, 'design'), formatClientStatus(client)].filter(Boolean).join(', ');
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <ClientPicture client={client} />
      <Column isFlexible>
        <Text variant="control" numberOfLines={2}>
          {name}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
        <Row gap="xsmall" style={styles.status}>
          {saveStatus ? <SyncBadge saveStatus={saveStatus} /> : <DesignCount count={designCount} />}
        </Row>
      </Column>
    </Card>
  );
}

function DesignCount({ count }: { count: number }) {
  const color = count > 0 ? 'primary' : 'textSecondary';
  return (
    <>
      <Icon name="cube-outline" size="xsmall" color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {count > 0 ? formatCount(count, 'design') : 'No designs'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
  status: { marginTop: SPACING.xxsmall },
});
