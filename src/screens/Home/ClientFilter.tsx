import { useState } from 'react';
import { ClientPickerSheet } from '../../components/client/ClientPickerSheet';
import { DropdownChip } from '../../components/DropdownChip';
import { clientsApi } from '../../store/api/clientsApi';
import type { DesignClient } from '../../store/designs/designSnapshot';

const ALL_CLIENTS_LABEL = 'All clients';

type ClientFilterProps = { client: DesignClient | null; onChange: (client: DesignClient | null) => void };

export function ClientFilter({ client, onChange }: ClientFilterProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Loads the clients now, so that the pickers have them when the phone goes offline.
  clientsApi.endpoints.listClients.useInfiniteQuerySubscription({});

  return (
    <>
      <DropdownChip
        label={client?.name ?? ALL_CLIENTS_LABEL}
        isActive={client !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      <ClientPickerSheet
        isOpen={isPickerOpen}
        title="Filter by client"
        noClientLabel={ALL_CLIENTS_LABEL}
        canCreate={false}
        selectedClientId={client?.id ?? null}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
