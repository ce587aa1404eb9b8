import type { DesignClient } from '../../store/designs/designSnapshot';
import { FormFooter } from '../FormFooter';
import { FormSheet } from '../FormSheet';
import { ClientFormFields } from './ClientFormFields';
import { useClientForm } from './useClientForm';

type NewClientSheetProps = { initialName: string; onCreated: (client: DesignClient) => void; onClose: () => void };

export function NewClientSheet({ initialName, onCreated, onClose }: NewClientSheetProps) {
  const { form, submitForm } = useClientForm({ name: initialName }, onCreated);
  return (
    <FormSheet
      title="New client"
      subtitle="Only the name is required"
      hasChanges={form.formState.isDirty}
      footer={<FormFooter control={form.control} label="Save client" onPress={submitForm} />}
      onClose={onClose}
    >
      <ClientFormFields form={form} />
    </FormSheet>
  );
}
