import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { SubmitBar } from '@/components/state/submit-bar';
import { Sheet } from '@/components/ui/sheet';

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
  const footer = <SubmitBar control={control} label={submitLabel} onSubmit={onSubmit} />;
  return (
    <Sheet {...sheetProps} footer={footer}>
      <OfflineBanner message={t('offline')} />
      {children}
    </Sheet>
  );
}
