import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '@/utils/search-criteria';
import { joinDetails } from '@/utils/text';

import { useFormat } from './use-format';

const NO_BREAK_SPACE = '\u00a0';

interface SearchSummary {
  where?: string;
  when?: string;
  who?: string;
  /** "Camps in Bidiyah" */
  title: string;
  /** "21–23 Jan · 6 guests" */
  subtitle: string;
}

export function useSearchSummary(criteria: SearchCriteria): SearchSummary {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatLocation, formatShortDateRange } = useFormat();
  const { q, governorate, wilayat, startDate, endDate, guests, type: types } = criteria;

  const location = formatLocation(wilayat ? { wilayat } : { governorate });
  const when = startDate && formatShortDateRange(startDate, endDate ?? startDate);
  const who = guests ? t('vocabulary:count.guests', { count: guests }) : undefined;
  const onlyType = types?.length === 1 ? types[0] : undefined;
  const type = onlyType && t(`vocabulary:propertyTypePlural.${onlyType}`);
  const scope =
    type && location ? t('summary.typeInLocation', { type, location }) : (type ?? location);

  return {
    where: q ?? (location || undefined),
    when,
    who,
    title: joinDetails(q, scope) || t('summary.anywhere'),
    subtitle: joinDetails(when ?? t('summary.anyDates'), who?.replace(' ', NO_BREAK_SPACE)),
  };
}
