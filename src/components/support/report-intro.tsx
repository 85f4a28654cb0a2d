import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyHeading } from '@/components/booking/property-heading';
import { ReviewContent } from '@/components/review/review-content';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { type Review, useGetPropertyQuery } from '@/store/api';

interface ReportIntroProps {
  propertyId?: string;
  review?: Review;
}

/** Shows the reported listing or review, and says who reads the report. */
export function ReportIntro({ propertyId, review }: ReportIntroProps): ReactElement {
  const { t } = useTranslation('support');
  const property = useGetPropertyQuery(propertyId ? { id: propertyId } : skipToken).currentData;
  return (
    <>
      {property && (
        <Card padding="md">
          <PropertyHeading property={property} />
        </Card>
      )}
      {review && (
        <Card padding="md">
          <ReviewContent review={review} numberOfLines={2} />
        </Card>
      )}
      <Notice icon="shield" message={t('report.privacy')} />
    </>
  );
}
