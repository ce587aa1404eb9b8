import { formatDate, type Client } from '@patiowright/core';
import { Avatar } from '../../components/Avatar';
import { DetailList } from '../../components/DetailList';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollBody } from '../../components/ScrollBody';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ContactActions } from './ContactActions';

const MAX_NAME_LINE_COUNT = 3;

export function ClientProfile({ client }: { client: Client }) {
  return (
    <>
      <Row gap="large">
        <Avatar name={client.name} size="large" />
        <Column gap="xxsmall" isFlexible>
          <Text role="heading" variant="title" weight="semibold" numberOfLines={MAX_NAME_LINE_COUNT}>
            {client.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            Added {formatDate(client.createdAt)}
          </Text>
        </Column>
      </Row>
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

export function ClientProfileSkeleton() {
  return (
    <ScrollBody>
      <ListSkeleton label="Loading the client" />
    </ScrollBody>
  );
}
