import { useState } from 'react';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { Sheet } from '../Sheet';
import { ClientOptions } from './ClientOptions';
import { NewClientSheet } from './NewClientSheet';

const HEIGHT_RATIO = 0.85;

type ClientPickerProps = {
  title: string;
  selectedClientId: string | null;
  /** The label of the null choice. */
  noClientLabel?: string;
  canCreate?: boolean;
  /** Called after `onClose`. */
  onChange: (client: DesignClient | null) => void;
  onClose: () => void;
};

export function ClientPickerSheet({ isOpen, ...pickerProps }: ClientPickerProps & { isOpen: boolean }) {
  return isOpen ? <ClientPicker {...pickerProps} /> : null;
}

function ClientPicker({
  title,
  selectedClientId,
  noClientLabel = 'No client',
  canCreate = true,
  onChange,
  onClose,
}: ClientPickerProps) {
  const [newClientName, setNewClientName] = useState<string | null>(null);
  const selectClient = (client: DesignClient | null) => {
    onClose();
    onChange(client && { id: client.id, name: client.name });
  };

  if (newClientName !== null) {
    return (
      <NewClientSheet initialName={newClientName} onCreated={selectClient} onClose={() => setNewClientName(null)} />
    );
  }
  return (
    <Sheet isOpen title={title} heightRatio={HEIGHT_RATIO} isScrollable={false} isPadded={false} onClose={onClose}>
      <ClientOptions
        selectedClientId={selectedClientId}
        noClientLabel={noClientLabel}
        onSelect={selectClient}
        onCreate={canCreate ? setNewClientName : undefined}
      />
    </Sheet>
  );
}
