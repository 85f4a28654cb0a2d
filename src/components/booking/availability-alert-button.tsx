import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { useEnablePush } from '@/hooks/use-enable-push';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import {
  useCreateAvailabilityAlertMutation,
  useDeleteAvailabilityAlertMutation,
  useListAvailabilityAlertsQuery,
} from '@/store/api';
import type { Stay } from '@/utils/stay';

function ActiveAlertNotice({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation('booking');
  const [deleteAlert] = useDeleteAvailabilityAlertMutation();
  const [disableAlert] = useAsyncAction(() => deleteAlert({ id: alertId }).unwrap());
  return (
    <Notice
      tone="success"
      icon="bellFilled"
      message={t('takenDates.alertActive')}
      actionLabel={t('takenDates.deleteAlert')}
      onAction={disableAlert}
    />
  );
}

interface AvailabilityAlertButtonProps {
  propertyId: string;
  stay: Stay;
}

export function AvailabilityAlertButton({
  propertyId,
  stay,
}: AvailabilityAlertButtonProps): ReactElement {
  const { t } = useTranslation('booking');
  const requireSignIn = useRequireSignIn();
  const enablePush = useEnablePush();
  const alerts = useListAvailabilityAlertsQuery(undefined, { skip: !useIsSignedIn() });
  const [createAlert] = useCreateAvailabilityAlertMutation();
  const activeAlert = alerts.currentData?.items.find(
    (alert) =>
      alert.propertyId === propertyId &&
      alert.startDate === stay.startDate &&
      alert.endDate === stay.endDate,
  );

  const [enableAlert, isEnabling] = useAsyncAction(async () => {
    await createAlert({ availabilityAlertInput: { propertyId, ...stay } }).unwrap();
    enablePush();
  });

  if (activeAlert) {
    return <ActiveAlertNotice alertId={activeAlert.id} />;
  }
  return (
    <Button
      label={t('takenDates.createAlert')}
      icon="bell"
      variant="tinted"
      size="small"
      isBusy={isEnabling || alerts.isFetching}
      onPress={() => requireSignIn(enableAlert)}
    />
  );
}
