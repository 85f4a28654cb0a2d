import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { Property, Quote } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

interface PropertyBadgesProps {
  property: Property;
  quote?: Quote;
}

export function PropertyBadges({ property, quote }: PropertyBadgesProps): ReactElement {
  const { t } = useTranslation(['property', 'vocabulary']);
  const { formatShortDate } = useFormat();
  const fullRefundTier = quote?.refundTiers.find((tier) => tier.refundAmount === quote.subtotal);

  return (
    <Row gap="sm" isWrapping>
      <Badge
        label={t(`vocabulary:bookingMode.${property.bookingMode}.name`)}
        icon={property.bookingMode === 'instant' ? 'boltFilled' : 'hourglass'}
      />
      {fullRefundTier && (
        <Badge
          label={t('badges.refundableUntil', {
            date: formatShortDate(getMuscatDate(fullRefundTier.until)),
          })}
          icon="shieldFilled"
          tone="success"
        />
      )}
      {property.isLicenceVerified && (
        <Badge label={t('badges.licenceVerified')} icon="verifiedFilled" tone="success" />
      )}
      {property.rules.familiesOnly && (
        <Badge label={t('rules.familiesOnly')} icon="users" tone="pink" />
      )}
    </Row>
  );
}
