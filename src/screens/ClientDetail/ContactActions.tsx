import type { Client } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/layout';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';

type ContactActionProps = { label: string; icon: IconName; url: string | null; failureMessage: string };

/** Drops the punctuation and any extension, whose digits would otherwise become part of the number. */
function getDialableNumber(phone: string): string {
  return phone.replace(/[a-z].*$/i, '').replace(/[^\d+]/g, '');
}

export function ContactActions({ client: { phone, email } }: { client: Client }) {
  const phoneNumber = phone && getDialableNumber(phone);
  return (
    <Row style={styles.actions}>
      <ContactAction
        label="Call"
        icon="phone-outline"
        url={phoneNumber && `tel:${phoneNumber}`}
        failureMessage="This device can’t make calls."
      />
      <ContactAction
        label="Text"
        icon="message-text-outline"
        url={phoneNumber && `sms:${phoneNumber}`}
        failureMessage="This device can’t send texts."
      />
      <ContactAction
        label="Email"
        icon="email-outline"
        url={email && `mailto:${email}`}
        failureMessage="This device has no mail app."
      />
    </Row>
  );
}

function ContactAction({ label, icon, url, failureMessage }: ContactActionProps) {
  const { openUrl } = useServices();
  const { showToast } = useToast();
  const contactClient = () => url && openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'error' }));

  return (
    <Card aria-label={label} isDisabled={!url} onPress={contactClient} style={styles.action}>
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
