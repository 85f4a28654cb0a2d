import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { Seal } from '@/components/ui/seal';
import { Row } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';
import type { BankAccount } from '@/store/api';
import { isolateLtr } from '@/utils/text';

export const BANK_ICON: IconName = { glyph: 'bank' };

export function BankAccountCard({ account }: { account?: BankAccount }): ReactElement {
  const { t } = useTranslation(['payout', 'common']);
  const navigation = useNavigation();

  function openForm(): void {
    navigation.navigate('BankAccount');
  }

  if (!account) {
    return (
      <Notice
        tone="warning"
        icon={BANK_ICON}
        message={t('bank.missing')}
        actionLabel={t('bank.add')}
        onAction={openForm}
      />
    );
  }
  return (
    <Card variant="surface" padding="md">
      <Row gap="md">
        <Seal icon={BANK_ICON} size={sizes.touchTarget} />
        <LabelledValue label={t('bank.label')} value={isolateLtr(account.iban)} />
        <LinkButton
          label={t('common:actions.change')}
          accessibilityLabel={t('bank.change')}
          onPress={openForm}
        />
      </Row>
    </Card>
  );
}
