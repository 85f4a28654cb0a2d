import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/store/api';

/** Shows each field error at the form field of the same name, and any other at `errors.root`. */
function setFormErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const { message, fields = [] } = toApiError(error);
  const values = form.getValues();
  for (const fieldError of fields) {
    const name = fieldError.field in values ? (fieldError.field as Path<Input>) : 'root';
    form.setError(name, { type: fieldError.code, message: fieldError.message });
  }
  if (fields.length === 0) {
    form.setError('root', { message });
  }
}

/**
 * Returns a handler that validates `form`, calls `submit` and shows the error that it throws. It
 * ignores calls during a submission, because a busy button does not disable the return key.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    try {
      await submit(values);
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return async () => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
