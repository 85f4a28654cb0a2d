import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BANK_ICON } from '@/components/payout/bank-account-card';
import { DiscardGuard } from '@/components/state/discard-guard';
import { OfflineBanner } from '@/components/state/offline-banner';
import { reportSuccess } from '@/components/state/outcome';
import { SubmitBar } from '@/components/state/submit-bar';
import { FormTextField } from '@/components/ui/form-text-field';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { fontScaleLimits, typography } from '@/constants/theme';
import { useBankAccountForm } from '@/hooks/use-bank-account-form';
import type { RootScreenProps } from '@/navigation/types';
import { useGetPayoutSummaryQuery } from '@/store/api';
import { isolateLtr } from '@/utils/text';

export function BankAccountScreen({ navigation }: RootScreenProps<'BankAccount'>): ReactElement {
  const { t } = useTranslation('payout');
  const account = useGetPayoutSummaryQuery().currentData?.bankAccount;
  const { form, submitAccount } = useBankAccountForm(account, () => {
    reportSuccess(t('bank.saved'));
    // If the user went back during the request, `goBack` would close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const { isDirty, isSubmitting } = form.formState;
  // No-break spaces keep the IBAN on one line.
  const currentIban = account && isolateLtr(account.iban.replaceAll(' ', '\u00a0'));

  return (
    <Screen
      header={<Header title={t('bank.title')} />}
      footer={<SubmitBar control={form.control} label={t('bank.save')} onSubmit={submitAccount} />}
    >
      <OfflineBanner message={t('bank.offline')} />
      <ScreenIntro
        icon={BANK_ICON}
        title={t('bank.heading')}
        subtitle={currentIban ? t('bank.current', { iban: currentIban }) : t('bank.hint')}
      />
      <FormTextField
        control={form.control}
        name="iban"
        label={t('bank.iban')}
        placeholder={t('bank.ibanPlaceholder')}
        hint={t('bank.ibanHint')}
        isLtr
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('holderName')}
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        style={styles.iban}
      />
      <FormTextField
        control={form.control}
        name="holderName"
        label={t('bank.holderName')}
        hint={t('bank.holderNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <IconText icon="lock" text={t('bank.security')} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At this size, an IBAN with its spaces fits the field of a 360-point screen at 130% text.
  iban: { fontSize: typography.label.fontSize },
});
