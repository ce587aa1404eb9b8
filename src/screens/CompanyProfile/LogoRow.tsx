import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useLogoActions } from './useLogoActions';

export function LogoRow({ hasLogo }: { hasLogo: boolean }) {
  const { isSaving, chooseLogo, removeLogo } = useLogoActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = hasLogo ? 'Change logo' : 'Add logo';
  const confirmRemoval = () => {
    setIsConfirming(false);
    removeLogo();
  };

  const removeButton = hasLogo && (
    <IconButton
      icon="trash-can-outline"
      label="Remove logo"
      color="textSecondary"
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <ListRow
        aria-label={title}
        title={title}
        icon="image-plus-outline"
        color="primary"
        trailingIcon={null}
        control={isSaving ? <Spinner /> : removeButton}
        isDisabled={isSaving}
        onPress={chooseLogo}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Remove your logo?"
        message="It stays on the quotes you’ve already made, but won’t appear on new ones."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
