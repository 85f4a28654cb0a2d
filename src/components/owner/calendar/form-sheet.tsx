import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';

import { OfflineBanner } from '@/components/state/offline-banner';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from 'react-i18next';

interface FormSheetProps {
  isOpen: boolean;
  title: string;
  formState: Pick<FormState<FieldValues>, 'errors' | 'isSubmitting'>;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a submit button, above which it shows an error that belongs to no field. */
export function FormSheet({
  formState: { errors, isSubmitting },
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const footer = (
    <ActionBar isVertical>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button label={submitLabel} isBusy={isSubmitting} disabled={!isOnline} onPress={onSubmit} />
    </ActionBar>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <OfflineBanner message={t('offline')} />
      {children}
    </Sheet>
  );
}
