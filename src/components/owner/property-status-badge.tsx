import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/theme';
import type { PropertyStatus } from '@/store/api';

const STATUS_TONES: Record<PropertyStatus, Tone> = {
  draft: 'neutral',
  published: 'success',
  suspended: 'danger',
};

interface PropertyStatusBadgeProps {
  status: PropertyStatus;
  isOnPhoto?: boolean;
}

export function PropertyStatusBadge({ status, isOnPhoto }: PropertyStatusBadgeProps): ReactElement {
  const { t } = useTranslation('owner');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} isOnPhoto={isOnPhoto} />;
}
