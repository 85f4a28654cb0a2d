import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateRangeCalendar } from '@/components/ui/date-range-calendar';
import { FullBleed } from '@/components/ui/full-bleed';
import { Icon } from '@/components/ui/icon';
import { LinkButton } from '@/components/ui/link-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-server-time';
import { dateShortcuts, getShortcutDates } from '@/utils/date-shortcuts';
import type { CriteriaEditorProps } from '@/utils/search-criteria';

import { DayUseRow } from './criteria-rows';

export function WhenStep({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const today = useToday();
  const { startDate, endDate } = criteria;
  const isDayUse = criteria.stayType === 'day_use';

  function clearDates(): void {
    onChange({ startDate: undefined, endDate: undefined });
  }

  return (
    <>
      <FullBleed>
        <ChipRow>
          {dateShortcuts.map((shortcut) => {
            const dates = getShortcutDates(shortcut, today, isDayUse);
            const isSelected = dates.startDate === startDate && dates.endDate === endDate;
            const labelKey = isDayUse && shortcut === 'tonight' ? 'today' : shortcut;
            return (
              <Chip
                key={shortcut}
                label={t(`sheet.when.${labelKey}`)}
                isSelected={isSelected}
                onPress={isSelected ? clearDates : () => onChange(dates)}
              />
            );
          })}
        </ChipRow>
      </FullBleed>
      <DateRangeCalendar
        selection={{ startDate, endDate }}
        onChange={onChange}
        mode={isDayUse ? 'single' : 'range'}
        today={today}
      />
      <DayUseRow criteria={criteria} onChange={onChange} />
      <Row gap="sm">
        <Icon name="info" color="secondary" />
        <Column isFlexible>
          <Text variant="caption" color="secondary">
            {t('sheet.when.weekendHint')}
          </Text>
        </Column>
        <LinkButton
          label={t('common:actions.clear')}
          accessibilityLabel={t('sheet.when.clear')}
          disabled={!startDate}
          onPress={clearDates}
        />
      </Row>
    </>
  );
}
