import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateMeMutation } from '@/store/api';
import { countCharacters } from '@/utils/text';

import { useCurrentUser } from './use-current-user';
import { useFormSubmit } from './use-form-submit';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

export interface ProfileForm {
  form: UseFormReturn<{ displayName: string }>;
  submitProfile: () => Promise<void>;
}

export function useProfileForm(onSaved: () => void): ProfileForm {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();

  const displayName = z
    .string()
    .trim()
    .refine((name) => countCharacters(name) >= MIN_NAME_LENGTH, t('profile.nameTooShort'))
    .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, t('profile.nameTooLong'));
  const form = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
    resolver: standardSchemaResolver(z.object({ displayName })),
  });

  const submitProfile = useFormSubmit(form, async (userUpdate) => {
    await updateMe({ userUpdate }).unwrap();
    onSaved();
  });

  return { form, submitProfile };
}
