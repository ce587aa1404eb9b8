import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useLockStatus } from '../../hooks/useLockStatus';
import { useStorageErrorToast } from '../../hooks/useStorageErrorToast';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { editLockApi } from '../../store/api/editLockApi';
import type { LocalDesign } from '../../store/designs/localDesign';
import type { VersionHistoryItem } from '../../store/designs/versionHistory';
import { useAppDispatch } from '../../store/hooks';
import { hasErrorCode } from '../../store/http/requestError';
import { restoreVersion } from '../../store/saveQueue/saveThunks';

type RestoreButtonProps = { design: LocalDesign; version: VersionHistoryItem };

function isWorkingVersion(design: LocalDesign, { isWaiting, version, spec }: VersionHistoryItem): boolean {
  return isWaiting ? spec === design.spec : version === design.version && design.saveStatus === 'saved';
}

export function RestoreButton({ design, version }: RestoreButtonProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const showStorageError = useStorageErrorToast();
  const { isReadOnly, holderName } = useLockStatus(design.id);
  const [acquireLock, { isFetching }] = editLockApi.endpoints.acquireEditLock.useLazyQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const openDesigner = () => navigation.popTo('Designer', { designId: design.id });

  function queueRestore(): void {
    if (dispatch(restoreVersion(version))) {
      showToast({ message: `Version ${version.version} restored`, tone: 'success' });
      openDesigner();
    } else {
      showStorageError(queueRestore);
    }
  }

  async function confirmRestore(): Promise<void> {
    // A Designer under this screen already holds the lock, in which case no request is sent.
    const preferCacheValue = true;
    const { error } = await acquireLock(design.id, preferCacheValue);
    setIsConfirming(false);
    if (!hasErrorCode(error, 'designLocked')) {
      queueRestore();
    }
  }

  function cancelRestore(): void {
    if (!isFetching) {
      setIsConfirming(false);
    }
  }

  if (isWorkingVersion(design, version)) {
    return <Button label="Back to the design" variant="secondary" onPress={openDesigner} />;
  }
  if (isReadOnly) {
    const message = `You can restore this version once ${holderName} finishes editing.`;
    return <Banner tone="neutral" icon="lock-outline" message={message} />;
  }
  return (
    <>
      <Button label="Restore this version" icon="history" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        isBusy={isFetching}
        title={`Restore version ${version.version}?`}
        message={
          design.hasUnsavedChanges
            ? 'It becomes the newest version. Your unsaved changes are kept as a version of their own first.'
            : 'It becomes the newest version. All other versions are kept.'
        }
        confirmLabel="Restore"
        onConfirm={confirmRestore}
        onCancel={cancelRestore}
      />
    </>
  );
}
