import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Seal } from '@/components/ui/seal';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Payout, PayoutDetail } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';
import { isolateLtr } from '@/utils/text';

import { EarningRow } from './earning-row';
import { STATUS_SEALS } from './payout-status';

const SEAL_SIZE = 64;

function TransferDetail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible gap="xs" justify="space-between" isWrapping>
      <Text color="secondary">{label}</Text>
      <Text weight="semibold">{value}</Text>
    </Row>
  );
}

function TransferCard({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payout');
  const { formatLongDate, formatMoney } = useFormat();
  const { amount, createdAt, iban, paidAt, status } = payout;
  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <Seal {...STATUS_SEALS[status]} size={SEAL_SIZE} />
        <Text role="heading" variant="display">
          {formatMoney(amount)}
        </Text>
        <Badge label={t(`status.${status}`)} tone={STATUS_SEALS[status].tone} />
      </Column>
      <Divider />
      <Column gap="sm">
        <TransferDetail
          label={t(paidAt ? 'detail.paidOn' : 'detail.scheduledOn')}
          value={formatLongDate(getMuscatDate(paidAt ?? createdAt))}
        />
        <TransferDetail label={t('detail.account')} value={isolateLtr(iban)} />
      </Column>
    </Card>
  );
}

export function PayoutStatement({ payout, bookings }: PayoutDetail): ReactElement {
  const { t } = useTranslation('payout');
  const navigation = useNavigation();
  return (
    <>
      <TransferCard payout={payout} />
      {payout.status === 'scheduled' && <Notice message={t('detail.scheduled')} />}
      {payout.status === 'failed' && (
        <>
          <Notice tone="danger" message={t('detail.failed')} />
          <Button
            label={t('detail.checkAccount')}
            onPress={() => navigation.navigate('BankAccount')}
          />
        </>
      )}
      <ListGroup title={t('detail.bookings')}>
        {bookings.map((booking) => (
          <EarningRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </>
  );
}
