import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyHeading } from '@/components/booking/property-heading';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useGetPropertyQuery } from '@/store/api';

/** Says who reads a report, below the reported listing if there is one. */
export function ReportIntro({ propertyId }: { propertyId?: string }): ReactElement {
  const { t } = useTranslation('support');
  const property = useGetPropertyQuery(propertyId ? { id: propertyId } : skipToken).currentData;
  return (
    <>
      {property && (
        <Card padding="md">
          <PropertyHeading property={property} />
        </Card>
      )}
      <Notice icon="shield" message={t('report.privacy')} />
    </>
  );
}
