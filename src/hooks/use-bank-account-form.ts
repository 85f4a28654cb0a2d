import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type BankAccount, type BankAccountInput, useSaveBankAccountMutation } from '@/store/api';

import { useFormSubmit } from './use-form-submit';

interface BankAccountForm {
  form: UseFormReturn<BankAccountInput>;
  submitAccount: () => Promise<void>;
}

/** Checks only for empty fields. The server normalises the IBAN and verifies its checksum. */
export function useBankAccountForm(
  currentAccount: BankAccount | undefined,
  onSaved: () => void,
): BankAccountForm {
  const { t } = useTranslation('payout');
  const [saveBankAccount] = useSaveBankAccountMutation();

  const schema = z.object({
    iban: z.string().trim().min(1, t('bank.ibanRequired')),
    holderName: z.string().trim().min(1, t('bank.holderNameRequired')),
  });
  const form = useForm({
    values: { iban: '', holderName: currentAccount?.holderName ?? '' },
    // `currentAccount` may load after the user has started to type.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: standardSchemaResolver(schema),
  });

  const submitAccount = useFormSubmit(form, async (bankAccountInput) => {
    await saveBankAccount({ bankAccountInput }).unwrap();
    onSaved();
  });

  return { form, submitAccount };
}
