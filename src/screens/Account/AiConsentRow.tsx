import { useState } from 'react';
import { AiConsentSheet } from '../../components/ai/AiConsentSheet';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { useMe } from '../../hooks/useMe';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateMeMutation } from '../../store/api/meApi';

export function AiConsentRow() {
  const { user, aiProviderName } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const showResultToast = useResultToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  async function changeConsent(isOn: boolean): Promise<void> {
    if (isOn) {
      setIsSheetOpen(true);
    } else {
      showResultToast(await updateMe({ hasAiConsent: false }), 'AI features are off');
    }
  }

  return (
    <>
      <ListRow
        title="AI features"
        subtitle={`Provided by ${aiProviderName}`}
        icon="creation-outline"
        control={<Switch label="AI features" isOn={user.hasAiConsent} onChange={changeConsent} />}
      />
      <AiConsentSheet isOpen={isSheetOpen} onConsent={closeSheet} onClose={closeSheet} />
    </>
  );
}
