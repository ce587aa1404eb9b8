import { useEffect, useState } from 'react';
import { ClientFormFields } from '../../components/client/ClientFormFields';
import { useClientForm } from '../../components/client/useClientForm';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/routes';

export function ClientFormScreen({ navigation, route }: ScreenProps<'ClientForm'>) {
  const editedClient = route.params?.client;
  const [savedClientId, setSavedClientId] = useState<string | null>(null);
  const { form, submitForm } = useClientForm(editedClient ?? {}, client => setSavedClientId(client.id));

  // The screen leaves after a render, in which UnsavedChangesGuard stops blocking.
  useEffect(() => {
    if (savedClientId && editedClient) {
      navigation.goBack();
    } else if (savedClientId) {
      navigation.replace('ClientDetail', { clientId: savedClientId });
    }
  }, [navigation, editedClient, savedClientId]);

  const header = (
    <ScreenHeader
      title={editedClient ? 'Edit client' : 'New client'}
      subtitle="Only the name is required"
      onClose={navigation.goBack}
    />
  );
  return (
    <Screen header={header} footer={<FormFooter control={form.control} label="Save client" onPress={submitForm} />}>
      <ScrollBody>
        <ClientFormFields form={form} />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !savedClientId} />
    </Screen>
  );
}
