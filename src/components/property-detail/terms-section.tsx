import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseRulesSection, RuleRow } from '@/components/booking/house-rules';
import type { Property } from '@/store/api';
import { isolateLtr } from '@/utils/text';

/** The house rules, followed by the cancellation policy and the licence. */
export const TermsSection = memo(function TermsSection({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation(['property', 'vocabulary']);
  const { cancelPolicy, licenceNumber, isLicenceVerified } = property;
  const policy = t(`vocabulary:cancelPolicy.${cancelPolicy}.name`);
  const description = t(`vocabulary:cancelPolicy.${cancelPolicy}.description`);
  return (
    <HouseRulesSection rules={property.rules}>
      <RuleRow
        icon="shield"
        title={t('rules.cancellation', { policy })}
        detail={t('rules.cancellationDetail', { description })}
      />
      {licenceNumber ? (
        <RuleRow
          icon={isLicenceVerified ? 'verifiedFilled' : 'info'}
          iconColor={isLicenceVerified ? 'success' : 'text'}
          title={t('rules.licence', { number: isolateLtr(licenceNumber) })}
          detail={t(isLicenceVerified ? 'rules.licenceVerified' : 'rules.licenceUnverified')}
        />
      ) : null}
    </HouseRulesSection>
  );
});
