import { profileSchema } from '@patiowright/core';
import { useState } from 'react';
import { ProfileSummary } from '../../components/ProfileSummary';
import { PromptSheet } from '../../components/PromptSheet';
import { useMe } from '../../hooks/useMe';
import { useUpdateMeMutation } from '../../store/api/meApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

export function ProfileCard() {
  const { user } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const [isEditing, setIsEditing] = useState(false);
  const name = user.displayName ?? '';

  async function saveName(displayName: string): Promise<string | undefined> {
    const { error } = await updateMe({ displayName });
    return error && getErrorMessage(error);
  }

  return (
    <>
      <ProfileSummary
        name={name}
        detail={user.email}
        editAction={{ label: 'Edit name', onPress: () => setIsEditing(true) }}
      />
      <PromptSheet
        isOpen={isEditing}
        title="Edit name"
        label="Your name"
        initialValue={name}
        schema={profileSchema.shape.displayName}
        fieldProps={{ autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false }}
        onSubmit={saveName}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
