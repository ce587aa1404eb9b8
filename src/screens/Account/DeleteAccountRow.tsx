import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Delete account"
        icon="trash-can-outline"
        color="error"
        trailingIcon={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
