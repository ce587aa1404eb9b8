import { formatDate, type Client } from '@patiowright/core';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollBody } from '../../components/ScrollBody';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ContactActions } from './ContactActions';

type Detail = { icon: IconName; label: string; text: string | null };

function listDetails({ phone, email, siteAddress, notes }: Client): Detail[] {
  const details: Detail[] = [
    { icon: 'phone-outline', label: 'Phone', text: phone },
    { icon: 'email-outline', label: 'Email', text: email },
    { icon: 'map-marker-outline', label: 'Site address', text: siteAddress },
    { icon: 'note-text-outline', label: 'Notes', text: notes },
  ];
  return details.filter(detail => detail.text);
}

export function ClientProfile({ client }: { client: Client }) {
  const details = listDetails(client);
  return (
    <>
      <Row gap="large">
        <Avatar name={client.name} size="large" />
        <Column gap="xxsmall" isFlexible>
          <Text role="heading" variant="title" weight="semibold">
            {client.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            Added {formatDate(client.createdAt)}
          </Text>
        </Column>
      </Row>
      <ContactActions client={client} />
      {details.length > 0 && (
        <Card isPadded>
          <Column gap="medium">
            {details.map(({ icon, label, text }) => (
              <Row key={label} accessible role="group" aria-label={`${label}, ${text}`} gap="medium" align="flex-start">
                <Icon name={icon} color="textSecondary" />
                <Column isFlexible>
                  <Text selectable>{text}</Text>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
      )}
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
