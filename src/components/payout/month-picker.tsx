import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/utils/text';

import { getMonthTotal } from './month-segments';
import type { MonthChoiceProps } from './monthly-chart';

export function MonthPicker({ months, selectedMonth, onSelect }: MonthChoiceProps): ReactElement {
  const { t } = useTranslation('payout');
  const { formatDatePattern, formatMoney, formatMonth } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = months
    .map((totals) => ({
      value: totals.month,
      label: formatMonth(totals.month),
      description: formatMoney(getMonthTotal(totals)),
    }))
    .reverse();

  function selectMonth(month: string): void {
    onSelect(month);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={formatDatePattern(selectedMonth, 'MMM')}
        accessibilityLabel={joinDetails(t('chart.month'), formatMonth(selectedMonth))}
        endIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('chart.chooseMonth')}>
        <OptionList
          label={t('chart.chooseMonth')}
          options={options}
          value={selectedMonth}
          onChange={selectMonth}
        />
      </Sheet>
    </>
  );
}
