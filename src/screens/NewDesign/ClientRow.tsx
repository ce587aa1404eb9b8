import { useState } from 'react';
import { ClientPickerSheet } from '../../components/client/ClientPickerSheet';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { DetailRow } from './DetailRow';

type ClientRowProps = { client: DesignClient | null; onChange: (client: DesignClient | null) => void };

export function ClientRow({ client, onChange }: ClientRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const clientName = client?.name ?? 'No client';
  return (
    <>
      <Touchable aria-label={`Client, ${clientName}`} onPress={() => setIsPickerOpen(true)}>
        <DetailRow label="Client">
          <Row gap="xsmall" isFlexible>
            <Text color={client ? 'text' : 'textSecondary'} align="right" numberOfLines={1} isFlexible>
              {clientName}
            </Text>
            <Icon name="chevron-right" color="textSecondary" />
          </Row>
        </DetailRow>
      </Touchable>
      <ClientPickerSheet
        isOpen={isPickerOpen}
        title="Client"
        selectedClientId={client?.id ?? null}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
