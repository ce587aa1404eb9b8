import { useToast } from '../../hooks/useToast';
import { selectIsOnServer } from '../../store/designs/designSelectors';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { updateDesignDetails } from '../../store/designs/designThunks';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppStore } from '../../store/hooks';
import { waitForClientSave } from '../../store/saveQueue/waitForSave';
import { ClientPickerSheet } from '../client/ClientPickerSheet';

type ChangeClientSheetProps = { isOpen: boolean; design: LocalDesign; onClose: () => void };

export function ChangeClientSheet({ design, ...sheetProps }: ChangeClientSheetProps) {
  const store = useAppStore();
  const { showToast } = useToast();

  async function changeClient(client: DesignClient | null): Promise<void> {
    // A design that the server has can be linked only to a client that it has too.
    if (client && selectIsOnServer(store.getState(), design.id)) {
      await waitForClientSave(store, client.id);
    }
    const errorMessage = await store.dispatch(updateDesignDetails(design.id, { client }));
    if (errorMessage) {
      showToast({
        message: errorMessage,
        tone: 'error',
        action: { label: 'Retry', onPress: () => changeClient(client) },
      });
    }
  }

  return (
    <ClientPickerSheet
      {...sheetProps}
      title="Client"
      selectedClientId={design.client?.id ?? null}
      onChange={changeClient}
    />
  );
}
