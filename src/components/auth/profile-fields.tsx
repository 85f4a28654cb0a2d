import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { TextField } from '@/components/ui/text-field';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { formatPhone } from '@/utils/mobile-number';

export function ProfileFields({ form, submitProfile }: ProfileForm): ReactElement {
  const { t } = useTranslation('auth');
  const phone = useCurrentUser()?.phone ?? '';
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.nameLabel')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitProfile}
      />
      <TextField label={t('phone.label')} value={formatPhone(phone)} isLtr editable={false} />
    </>
  );
}
