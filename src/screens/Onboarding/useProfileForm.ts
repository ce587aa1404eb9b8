import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@patiowright/core';
import { useForm, type Control } from 'react-hook-form';
import { useGetMeQuery, useUpdateMeMutation } from '../../store/api/meApi';

type ProfileForm = { control: Control<Profile>; error: unknown; isSaving: boolean; submitForm: () => Promise<void> };

export function useProfileForm(): ProfileForm {
  const [updateMe, { error, isLoading, isSuccess }] = useUpdateMeMutation();
  const { isFetching } = useGetMeQuery();
  const { control, handleSubmit } = useForm<Profile>({
    defaultValues: { displayName: '' },
    resolver: zodResolver(profileSchema),
  });

  return {
    control,
    error,
    // The navigator leaves this screen only once the saved profile has been fetched again.
    isSaving: isLoading || (isSuccess && isFetching),
    submitForm: handleSubmit(async profile => {
      await updateMe(profile);
    }),
  };
}
