import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError } from '@/components/state/form-error';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/stack';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useIsOnline } from '@/hooks/use-is-online';
import { toApiError, useRequestOtpMutation } from '@/store/api';
import { OMAN_CALLING_CODE, parseMobileNumber } from '@/utils/mobile-number';

/** Sends a one-time code to the entered number and opens the code screen. */
export function PhoneForm(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [requestOtp] = useRequestOtpMutation();

  const phoneSchema = z
    .string()
    .trim()
    .min(1, t('phone.required'))
    .transform(parseMobileNumber)
    .pipe(z.string(t('phone.invalid')));
  const form = useForm({
    defaultValues: { phone: '' },
    resolver: standardSchemaResolver(z.object({ phone: phoneSchema })),
  });

  function openCodeScreen(phone: string, resendDelaySeconds?: number): void {
    // The user may have closed sign-in during the request.
    if (navigation.isFocused()) {
      navigation.navigate('VerifyCode', { phone, resendDelaySeconds });
    }
  }

  const sendCode = useFormSubmit(form, async ({ phone }) => {
    try {
      await requestOtp({ otpRequest: { phone } }).unwrap();
      openCodeScreen(phone);
    } catch (error) {
      const { code, retryAfterSeconds } = toApiError(error);
      if (code !== 'code_too_soon') {
        throw error;
      }
      // This number received a code within the last minute, and the user can still enter it.
      openCodeScreen(phone, retryAfterSeconds);
    }
  });

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone.label')}
        placeholder={t('phone.placeholder')}
        prefix={OMAN_CALLING_CODE}
        isLtr
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={sendCode}
      />
      <FormError control={form.control} />
      <Button
        label={t('phone.submit')}
        isBusy={form.formState.isSubmitting}
        disabled={!isOnline}
        onPress={sendCode}
      />
    </Column>
  );
}
