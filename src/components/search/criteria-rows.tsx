// The rows that the search sheet and the filter sheet both show.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Counter } from '@/components/ui/counter';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { MAX_GUEST_COUNT } from '@/constants/limits';
import { type CriteriaEditorProps, getDayUseChanges } from '@/utils/search-criteria';

export function GuestCountRow({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('search');
  const label = t('sheet.who.guests');
  return (
    <ListRow
      title={label}
      subtitle={t('sheet.who.hint')}
      end={
        <Counter
          label={label}
          value={criteria.guests ?? 0}
          max={MAX_GUEST_COUNT}
          onChange={(guests) => onChange({ guests: guests || undefined })}
        />
      }
    />
  );
}

export function DayUseRow({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  return (
    <SwitchRow
      title={t('vocabulary:stayType.day_use')}
      subtitle={t('filters.dayUseHint')}
      value={criteria.stayType === 'day_use'}
      onChange={(isDayUse) => onChange(getDayUseChanges(isDayUse))}
    />
  );
}

export function FamiliesOnlyRow({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <SwitchRow
      title={t('filters.familiesOnly')}
      subtitle={t('filters.familiesOnlyHint')}
      value={criteria.familiesOnly ?? false}
      onChange={(familiesOnly) => onChange({ familiesOnly: familiesOnly || undefined })}
    />
  );
}
