import { zodResolver } from '@hookform/resolvers/zod';
import { createInvitationRequestSchema, TEAM_ROLES, type CreateInvitationRequest } from '@patiowright/core';
import { useController, useForm } from 'react-hook-form';
import { EMAIL_FIELD_PROPS } from '../../components/fieldProps';
import { FormFooter } from '../../components/FormFooter';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { useToast } from '../../hooks/useToast';
import { useSendInvitationMutation } from '../../store/api/teamApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';

const ROLE_OPTIONS = TEAM_ROLES.map(role => ({ value: role, label: TEAM_ROLE_TEXTS[role].label }));

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const [sendInvitation] = useSendInvitationMutation();
  const { showToast } = useToast();
  const { control, handleSubmit, setError, formState } = useForm<CreateInvitationRequest>({
    defaultValues: { email: '', role: 'member' },
    resolver: zodResolver(createInvitationRequestSchema),
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const submitForm = handleSubmit(async request => {
    const { error } = await sendInvitation(request);
    if (error) {
      setError(hasErrorCode(error, 'alreadyMember') ? 'email' : 'root', { message: getErrorMessage(error) });
      return;
    }
    onClose();
    showToast({ message: 'Invitation sent', tone: 'success' });
  });

  return (
    <FormSheet
      title="Invite a teammate"
      hasChanges={formState.isDirty}
      footer={<FormFooter control={control} label="Send invitation" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        hint="They’ll sign in with this address to join."
        autoFocus
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="small">
        <Text variant="label">Role</Text>
        <SegmentedControl
          label="Role"
          optionRole="radio"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <Text variant="caption" color="textSecondary">
          {TEAM_ROLE_TEXTS[roleField.value].description}
        </Text>
      </Column>
    </FormSheet>
  );
}
