import { type RefObject, useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FieldError } from '@/store/api';
import { type EditorStep, getStepOfField } from '@/utils/editor-steps';
import type { PropertyValues } from '@/utils/property-form';

import type { PropertyForm } from './use-property-form';

interface EditorStepState {
  step: EditorStep;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  showStep: (step: EditorStep) => void;
  /** Opens the step of `field` and focuses the field. */
  showField: (field: string) => void;
  /** Puts each message at its field, and shows the first of those fields. */
  showFieldErrors: (errors: FieldError[]) => void;
}

export function useEditorStep(form: PropertyForm, initialStep: EditorStep): EditorStepState {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [target, setTarget] = useState<{ step: EditorStep; field?: string }>({ step: initialStep });
  const { setError, setFocus } = form;

  // A text field scrolls into view on focus. Every other required field is at the top of its step.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (target.field) {
      setFocus(target.field as keyof PropertyValues);
    }
  }, [setFocus, target]);

  function showField(field: string): void {
    setTarget(({ step }) => ({ step: getStepOfField(field) ?? step, field }));
  }

  function showFieldErrors(errors: FieldError[]): void {
    for (const { field, code, message } of errors) {
      // The photos are not a field of the form.
      const name = field === 'mediaIds' ? 'root.mediaIds' : (field as keyof PropertyValues);
      setError(name, { type: code, message });
    }
    if (errors[0]) {
      showField(errors[0].field);
    }
  }

  return {
    step: target.step,
    scrollRef,
    showStep: (step) => setTarget({ step }),
    showField,
    showFieldErrors,
  };
}
