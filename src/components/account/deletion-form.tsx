import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError } from '@/components/state/form-error';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { showToast } from '@/components/ui/toast';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenLegalPage } from '@/hooks/use-open-legal-page';
import { useDeleteMeMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { clearAccount } from '@/store/session-thunks';

const CONFIRMATION_PATTERN = /^\s*DELETE\s*$/i;

const CONSEQUENCES = [
  { name: 'erased', icon: 'userFilled' },
  { name: 'ended', icon: 'calendarFilled' },
  { name: 'reviews', icon: 'starFilled' },
] as const;

export function DeletionForm({ owedAmount }: { owedAmount: number }): ReactElement {
  const { t } = useTranslation('account');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const openLegalPage = useOpenLegalPage();
  const [deleteMe] = useDeleteMeMutation();

  const confirmation = z.string().regex(CONFIRMATION_PATTERN, t('deletion.confirmationError'));
  const form = useForm({
    defaultValues: { confirmation: '' },
    resolver: standardSchemaResolver(z.object({ confirmation })),
  });

  const deleteAccount = useFormSubmit(form, async () => {
    await deleteMe().unwrap();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    await dispatch(clearAccount());
    showToast(t('deletion.done'), 'success');
  });

  return (
    <>
      <ScreenIntro
        icon="trashFilled"
        tone="danger"
        title={t('deletion.introTitle')}
        subtitle={t('deletion.introHint')}
      />
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.hint`)}
          />
        ))}
        <ListRow
          icon="documentFilled"
          tone="neutral"
          title={t('deletion.details')}
          onPress={() => openLegalPage('account-deletion')}
        />
      </ListGroup>
      {owedAmount > 0 && (
        <Notice icon="wallet" message={t('deletion.owed', { amount: formatMoney(owedAmount) })} />
      )}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('deletion.confirmationLabel')}
        isLtr
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <FormError control={form.control} />
      <Button
        label={t('deletion.submit')}
        variant="danger"
        isBusy={form.formState.isSubmitting}
        disabled={!isOnline}
        onPress={deleteAccount}
      />
    </>
  );
}
