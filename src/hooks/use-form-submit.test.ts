import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from './use-form-submit';

async function submitWithError(error: unknown) {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { displayName: '' } });
    const submitForm = useFormSubmit(form, () => Promise.reject(error));
    return { errors: form.formState.errors, submitForm };
  });
  await act(result.current.submitForm);
  return result.current.errors;
}

function buildValidationError(field: string) {
  const fields = [{ field, code: 'too_long', message: 'Too long.' }];
  return { code: 'invalid_input', message: 'Check the form.', fields };
}

test('puts a field error at the field of the same name', async () => {
  const errors = await submitWithError(buildValidationError('displayName'));

  expect(errors.displayName?.message).toBe('Too long.');
  expect(errors.root).toBeUndefined();
});

test('puts the error of a field that the form lacks at the root', async () => {
  const errors = await submitWithError(buildValidationError('locale'));

  expect(errors.root?.message).toBe('Too long.');
});

test('hides the technical message of an exception', async () => {
  const errors = await submitWithError(Object.assign(new Error('null pointer'), { code: 'E1' }));

  expect(errors.root?.message).toMatch(/Something went wrong/);
});

test('ignores a second call during a submission', async () => {
  const submit = jest.fn(async () => {});
  const { result } = renderHook(() => useFormSubmit(useForm(), submit));

  await act(() => Promise.all([result.current(), result.current()]));

  expect(submit).toHaveBeenCalledTimes(1);
});
