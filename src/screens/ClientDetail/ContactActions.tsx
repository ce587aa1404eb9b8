import type { Client } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/layout';
import { useContactActions } from '../../hooks/useContactActions';

type ContactActionProps = {
  label: string;
  icon: IconName;
  recipient: string | null;
  onContact: (recipient: string) => void;
};

export function ContactActions({ client: { phone, email } }: { client: Client }) {
  const { callNumber, textNumber, writeEmail } = useContactActions();
  return (
    <Row style={styles.actions}>
      <ContactAction label="Call" icon="phone-outline" recipient={phone} onContact={callNumber} />
      <ContactAction label="Text" icon="message-text-outline" recipient={phone} onContact={textNumber} />
      <ContactAction label="Email" icon="email-outline" recipient={email} onContact={writeEmail} />
    </Row>
  );
}

function ContactAction({ label, icon, recipient, onContact }: ContactActionProps) {
  return (
    <Card
      aria-label={label}
      isDisabled={!recipient}
      onPress={() => recipient && onContact(recipient)}
      style={styles.action}
    >
      <Icon name={icon} color="primary" />
      <Text variant="label" weight="semibold">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xsmall },
  action: { flex: 1, alignItems: 'center', gap: SPACING.xsmall, padding: SPACING.medium, borderRadius: RADII.control },
});
