import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/state/form-error';
import { OfflineBanner } from '@/components/state/offline-banner';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';

interface FormSheetProps<Values extends FieldValues, Output> {
  isOpen: boolean;
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  control,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });
  const footer = (
    <ActionBar isVertical>
      <FormError control={control} />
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
