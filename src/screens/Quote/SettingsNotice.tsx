import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { selectEditFailure } from '../../store/quoteSettings/quoteSettingsSlice';
import { removePendingEdit } from '../../store/quoteSettings/settingsThunks';
import type { WorkingQuoteProps } from './useWorkingQuote';

/** Says why the settings on the screen are invalid or have not reached the server. Being offline has its own banner. */
export function SettingsNotice({ quote: { design, settingsError } }: WorkingQuoteProps) {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => selectEditFailure(state, design.id));
  const [isConfirming, setIsConfirming] = useState(false);
  const discardEdits = () => {
    setIsConfirming(false);
    dispatch(removePendingEdit(design.id));
  };

  if (settingsError) {
    return <Banner tone="error" message={settingsError} />;
  }
  if (!failure || failure.error.code === 'unreachable') {
    return null;
  }
  if (!failure.isRejected) {
    return (
      <Banner
        icon="cloud-sync-outline"
        message="Your changes are safe on this device. We’ll keep trying to sync them."
      />
    );
  }
  return (
    <>
      <Banner
        tone="error"
        title="Your changes didn’t sync."
        message={getErrorMessage(failure.error)}
        action={{ label: 'Undo them', onPress: () => setIsConfirming(true) }}
      />
      <DiscardChangesDialog isOpen={isConfirming} onDiscard={discardEdits} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
