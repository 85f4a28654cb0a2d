import { useTranslation } from 'react-i18next';

import { countNights } from '@/utils/dates';
import { hasDates, type StaySelection } from '@/utils/stay';

/** Returns "2 nights", or the name of the stay type if the stay has no nights. */
export function useStayLength(stay: StaySelection): string {
  const { t } = useTranslation('vocabulary');
  const count = hasDates(stay) ? countNights(stay.startDate, stay.endDate) : 0;
  return count > 0 ? t('count.nights', { count }) : t(`stayType.${stay.stayType}`);
}
