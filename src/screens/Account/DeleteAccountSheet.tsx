import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useDeleteMeMutation } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { deleteLocalAccount } from '../../store/session/deleteLocalAccount';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { user } = useMe();
  const [deleteMe, { isLoading, isSuccess, error }] = useDeleteMeMutation();

  async function deleteAccount(): Promise<void> {
    const result = await deleteMe();
    if (!result.error) {
      await dispatch(deleteLocalAccount(user.id));
    }
  }

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <Button label="Delete my account" variant="destructive" isBusy={isLoading || isSuccess} onPress={deleteAccount} />
    </>
  );

  return (
    <Sheet isOpen title="Delete your account?" subtitle={user.email} footer={footer} onClose={onClose}>
      <Text>This can’t be undone.</Text>
      <ListGroup>
        <ListRow
          title="Your own work is deleted"
          subtitle="Designs, clients and quotes. A shared team keeps its work."
          leading={<IconTile icon="trash-can-outline" tone="error" />}
        />
        <ListRow
          title="A subscription keeps billing"
          subtitle="If you pay for Pro or Pro+, cancel it in your app store."
          leading={<IconTile icon="credit-card-outline" tone="warning" />}
        />
        <ListRow
          title="Orders stay with the manufacturer"
          subtitle="They aren’t canceled, but you lose tracking."
          leading={<IconTile icon="truck-outline" />}
        />
      </ListGroup>
    </Sheet>
  );
}
