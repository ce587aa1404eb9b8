import { useToast } from '../../hooks/useToast';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { updateDesignDetails } from '../../store/designs/designThunks';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppDispatch } from '../../store/hooks';
import { ClientPickerSheet } from '../client/ClientPickerSheet';

type ChangeClientSheetProps = { isOpen: boolean; design: LocalDesign; onClose: () => void };

export function ChangeClientSheet({ design, ...sheetProps }: ChangeClientSheetProps) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  async function changeClient(client: DesignClient | null): Promise<void> {
    const errorMessage = await dispatch(updateDesignDetails(design.id, { client }));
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
