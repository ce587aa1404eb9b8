import { formatDate } from '@patiowright/core';
import { Avatar } from '../../components/Avatar';
import { ClientErrorBanner } from '../../components/client/ClientErrorBanner';
import { DetailList } from '../../components/DetailList';
import { Column, Row } from '../../components/Stack';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Text } from '../../components/Text';
import type { LocalClient } from '../../store/clients/localClient';
import { ContactActions } from './ContactActions';

const MAX_NAME_LINE_COUNT = 3;

export function ClientProfile({ client }: { client: LocalClient }) {
  return (
    <>
      <Row gap="large">
        <Avatar name={client.name} size="large" />
        <Column gap="xxsmall" isFlexible>
          <Text role="heading" variant="title" weight="semibold" numberOfLines={MAX_NAME_LINE_COUNT}>
            {client.name}
          </Text>
          {client.saveStatus ? (
            <Row>
              <SyncBadge saveStatus={client.saveStatus} />
            </Row>
          ) : (
            <Text variant="caption" color="textSecondary">
              Added {formatDate(client.createdAt)}
            </Text>
          )}
        </Column>
      </Row>
      {client.saveStatus === 'notSaved' && <ClientErrorBanner client={client} />}
      <ContactActions client={client} />
      <DetailList
        details={[
          { icon: 'phone-outline', label: 'Phone', text: client.phone },
          { icon: 'email-outline', label: 'Email', text: client.email },
          { icon: 'map-marker-outline', label: 'Site address', text: client.siteAddress },
          { icon: 'note-text-outline', label: 'Notes', text: client.notes },
        ]}
      />
    </>
  );
}
