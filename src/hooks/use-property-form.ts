import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm, useFormContext, type UseFormReturn } from 'react-hook-form';

import {
  type OwnerProperty,
  type PropertyInput,
  useCreatePropertyMutation,
  useUpdatePropertyMutation,
} from '@/store/api';
import {
  editsChanged,
  editsDiscarded,
  editsSaved,
  getEditKey,
  selectEdits,
} from '@/store/editor-slice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { listMediaIds } from '@/utils/editor-photos';
import {
  getChangedValues,
  getPropertyValues,
  propertySchema,
  type PropertyValues,
} from '@/utils/property-form';

export type PropertyForm = UseFormReturn<PropertyValues, unknown, PropertyInput>;

interface PropertyFormState {
  form: PropertyForm;
  /** The server's latest version. Undefined until a new property is first saved. */
  property: OwnerProperty | undefined;
  hasUnsavedEdits: boolean;
  /** The form holds edits from an earlier visit. */
  hasRestoredEdits: boolean;
  setProperty: (property: OwnerProperty) => void;
  saveEdits: (input: PropertyInput) => Promise<OwnerProperty>;
  discardEdits: () => void;
}

/** Returns the form of the enclosing editor. */
export function usePropertyFormContext(): PropertyForm {
  return useFormContext();
}

/** Creates the editor's form, and keeps its unsaved edits on the phone. */
export function usePropertyForm(initialProperty: OwnerProperty | undefined): PropertyFormState {
  const store = useAppStore();
  const [createProperty] = useCreatePropertyMutation();
  const [updateProperty] = useUpdatePropertyMutation();
  const [property, setProperty] = useState(initialProperty);
  const [savedValues, setSavedValues] = useState(() => getPropertyValues(initialProperty));
  const editKey = getEditKey(property);
  const [restoredEdits, setRestoredEdits] = useState(() => selectEdits(store.getState(), editKey));
  const hasUnsavedEdits = useAppSelector((state) => selectEdits(state, editKey) !== undefined);
  const form = useForm({
    resolver: standardSchemaResolver(propertySchema),
    defaultValues: { ...savedValues, ...restoredEdits?.values },
    // An invalid field may be on a step that is not mounted.
    shouldFocusError: false,
  });

  useEffect(() => {
    function storeEdits(): void {
      const values = getChangedValues(form.getValues(), savedValues);
      store.dispatch(editsChanged({ editKey, values }));
    }
    storeEdits();
    return form.subscribe({ formState: { values: true }, callback: storeEdits });
  }, [editKey, form, savedValues, store]);

  async function saveEdits(input: PropertyInput): Promise<OwnerProperty> {
    const edits = selectEdits(store.getState(), editKey);
    if (property && !edits) {
      return property;
    }
    const submittedValues = { ...form.getValues() };
    const propertyInput = { ...input, mediaIds: edits?.photos && listMediaIds(edits.photos) };
    const request = property
      ? updateProperty({ id: property.id, propertyInput })
      : createProperty({ propertyInput });
    const savedProperty = await request.unwrap();

    setProperty(savedProperty);
    setSavedValues(submittedValues);
    setRestoredEdits(undefined);
    store.dispatch(editsSaved({ editKey, property: savedProperty }));
    return savedProperty;
  }

  function discardEdits(): void {
    form.reset(savedValues);
    setRestoredEdits(undefined);
    store.dispatch(editsDiscarded(editKey));
  }

  return {
    form,
    property,
    hasUnsavedEdits,
    hasRestoredEdits: hasUnsavedEdits && restoredEdits !== undefined,
    setProperty,
    saveEdits,
    discardEdits,
  };
}
