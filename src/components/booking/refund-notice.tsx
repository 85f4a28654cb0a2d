import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import type { Refund } from '@/store/api';

export function RefundNotice({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormat();
  return (
    <Notice
      tone={refund.status === 'done' ? 'success' : 'primary'}
      icon="card"
      title={t(`refund.${refund.status}.title`, { amount: formatMoney(refund.amount) })}
      message={t(`refund.${refund.status}.hint`)}
    />
  );
}
