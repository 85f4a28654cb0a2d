import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';

import { FormError } from './form-error';

interface SubmitBarProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  onSubmit: () => void;
}

/** The footer of a form: its submission error, and a button that is disabled offline. */
export function SubmitBar<Values extends FieldValues, Output>({
  control,
  label,
  onSubmit,
}: SubmitBarProps<Values, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const isOnline = useIsOnline();
  return (
    <ActionBar isVertical>
      <FormError control={control} />
      <Button label={label} isBusy={isSubmitting} disabled={!isOnline} onPress={onSubmit} />
    </ActionBar>
  );
}
