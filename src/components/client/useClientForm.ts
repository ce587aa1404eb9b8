import { zodResolver } from '@hookform/resolvers/zod';
import { clientFieldsSchema, type Client, type ClientFields } from '@patiowright/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../services/ServicesContext';
import { createClient, updateClient } from '../../store/clients/clientThunks';
import { CLIENT_FIELD_NAMES, getChangedFields } from '../../store/clients/getChangedFields';
import type { DesignClient } from '../../store/designs/designSnapshot';
import { useAppDispatch } from '../../store/hooks';
import { formatFieldValues } from '../fieldProps';

export type ClientForm = {
  form: UseFormReturn<z.input<typeof clientFieldsSchema>, unknown, ClientFields>;
  submitForm: () => void;
};

/** An `initialClient` with an `id` is edited, and one without is created. */
export function useClientForm(initialClient: Partial<Client>, onSaved: (client: DesignClient) => void): ClientForm {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  // The id lasts as long as the form, so a second tap on its button creates no second client.
  const [clientId] = useState(() => initialClient.id ?? createUuid());
  const form = useForm({
    defaultValues: formatFieldValues(CLIENT_FIELD_NAMES, initialClient),
    resolver: zodResolver(clientFieldsSchema),
  });

  async function saveClient(fields: ClientFields): Promise<void> {
    // Sending only the changed fields keeps a teammate's edit of another field.
    const errorMessage = initialClient.id
      ? await dispatch(updateClient(clientId, getChangedFields(fields, initialClient)))
      : dispatch(createClient(clientId, fields));
    if (errorMessage) {
      form.setError('root', { message: errorMessage });
    } else {
      onSaved({ id: clientId, name: fields.name });
    }
  }

  return { form, submitForm: () => form.handleSubmit(saveClient)() };
}
