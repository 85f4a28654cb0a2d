import { useState } from 'react';

import { reportFailure } from '@/components/state/outcome';
import { type OwnerProperty, type PropertyInput, toApiError } from '@/store/api';
import { type EditorStep, getInitialStep, getStepOfField } from '@/utils/editor-steps';
import { playErrorHaptic } from '@/utils/haptics';

import { useEditorPhotos } from './use-editor-photos';
import { useEditorStep } from './use-editor-step';
import { useIsOnline } from './use-is-online';
import { usePropertyForm } from './use-property-form';

/** The user action that a save belongs to. Its button shows the busy state. */
type EditorAction = 'save' | 'step' | 'publish' | 'preview';

export type PropertyEditorState = ReturnType<typeof usePropertyEditor>;

/** Combines the editor's form, photos and steps, and runs the actions that save them. */
export function usePropertyEditor(initialProperty: OwnerProperty | undefined) {
  const { saveEdits, ...formState } = usePropertyForm(initialProperty);
  const { form, hasUnsavedEdits, property } = formState;
  const { showField, showStep, ...stepState } = useEditorStep(
    form,
    getInitialStep(initialProperty),
  );
  const photoState = useEditorPhotos(property);
  const isOnline = useIsOnline();
  const [pendingAction, setPendingAction] = useState<EditorAction>();
  const isDraft = !property || property.status === 'draft';

  function showError(error: unknown, onFailure?: () => void): void {
    const fieldErrors = toApiError(error).fields?.filter(({ field }) => getStepOfField(field));
    if (fieldErrors?.length) {
      playErrorHaptic();
      stepState.showFieldErrors(fieldErrors);
    } else {
      reportFailure(error);
      onFailure?.();
    }
  }

  function showInvalidField(errors: object): void {
    const [field = ''] = Object.keys(errors);
    playErrorHaptic();
    showField(field);
  }

  /**
   * Validates and saves the edits, then calls `onSaved`. It shows the error of any of the three,
   * and calls `onFailure` after an error that belongs to no field.
   */
  async function submitEdits(
    action: EditorAction,
    onSaved: (savedProperty: OwnerProperty) => unknown,
    onFailure?: () => void,
  ): Promise<void> {
    async function saveAndContinue(input: PropertyInput): Promise<void> {
      await onSaved(await saveEdits(input));
    }
    if (!pendingAction) {
      setPendingAction(action);
      const submitForm = form.handleSubmit(saveAndContinue, showInvalidField);
      await submitForm().catch((error: unknown) => showError(error, onFailure));
      setPendingAction(undefined);
    }
  }

  /** A draft is saved on every step change. Guests see a listing, so it is saved only on request. */
  function changeStep(step: EditorStep): void {
    const openStep = (): void => showStep(step);
    if (isDraft && hasUnsavedEdits && isOnline) {
      // The edits stay on the phone after a failed request, so only an invalid field blocks the step.
      void submitEdits('step', openStep, openStep);
    } else {
      openStep();
    }
  }

  return {
    ...formState,
    ...stepState,
    photoState,
    isDraft,
    pendingAction,
    submitEdits,
    changeStep,
  };
}
