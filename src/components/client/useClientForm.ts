import { zodResolver } from '@hookform/resolvers/zod';
import { clientFieldsSchema, type Client, type ClientFields, type UpdateClientRequest } from '@patiowright/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../services/ServicesContext';
import { useCreateClientMutation, useUpdateClientMutation } from '../../store/api/clientsApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { formatFieldValues } from '../fieldProps';

export type ClientForm = {
  form: UseFormReturn<z.input<typeof clientFieldsSchema>, unknown, ClientFields>;
  submitForm: () => void;
};

const FIELD_NAMES = clientFieldsSchema.keyof().options;

/** Sending only these keeps a teammate's edit of another field. */
function getChangedFields(fields: ClientFields, initialFields: Partial<ClientFields>): UpdateClientRequest {
  const changedNames = FIELD_NAMES.filter(name => fields[name] !== initialFields[name]);
  return Object.fromEntries(changedNames.map(name => [name, fields[name]]));
}

/** An `initialClient` with an `id` is edited, and one without is created. */
export function useClientForm(initialClient: Partial<Client>, onSaved: (client: Client) => void): ClientForm {
  const [newClientId] = useState(useServices().createUuid);
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const form = useForm({
    defaultValues: formatFieldValues(FIELD_NAMES, initialClient),
    resolver: zodResolver(clientFieldsSchema),
  });

  async function sendClient(fields: ClientFields): Promise<Client> {
    if (initialClient.id) {
      return updateClient({ ...getChangedFields(fields, initialClient), clientId: initialClient.id }).unwrap();
    }
    const client = await createClient({ ...fields, id: newClientId }).unwrap();
    // After a lost reply the server returns the client of the first request, without the edits made since.
    const changes = getChangedFields(fields, client);
    return Object.keys(changes).length > 0 ? updateClient({ ...changes, clientId: client.id }).unwrap() : client;
  }

  async function saveClient(fields: ClientFields): Promise<void> {
    try {
      onSaved(await sendClient(fields));
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return { form, submitForm: () => form.handleSubmit(saveClient)() };
}
