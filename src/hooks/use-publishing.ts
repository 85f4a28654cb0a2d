import { useNavigation } from '@react-navigation/native';

import { type FieldError, type OwnerProperty, usePublishPropertyMutation } from '@/store/api';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { useEnablePush } from './use-enable-push';
import type { PropertyEditorState } from './use-property-editor';
import { type SheetState, useSheetState } from './use-sheet-state';

export interface Publishing {
  /** Lists what the property lacks. */
  checklistSheet: SheetState<FieldError[]>;
  publishedSheet: SheetState<OwnerProperty>;
  publishListing: () => void;
  previewListing: () => void;
}

/** Publishing and previewing both save first, and both need a complete property. */
export function usePublishing({ setProperty, submitEdits }: PropertyEditorState): Publishing {
  const navigation = useNavigation();
  const enablePush = useEnablePush();
  const [publishProperty] = usePublishPropertyMutation();
  const checklistSheet = useSheetState<FieldError[]>();
  const publishedSheet = useSheetState<OwnerProperty>();

  function saveAndCheckProperty(
    action: 'publish' | 'preview',
    onComplete: (id: string) => unknown,
  ): void {
    void submitEdits(action, async ({ id, publishErrors }) => {
      if (publishErrors.length > 0) {
        playErrorHaptic();
        checklistSheet.open(publishErrors);
      } else {
        await onComplete(id);
      }
    });
  }

  async function publishDraft(id: string): Promise<void> {
    const publishedProperty = await publishProperty({ id }).unwrap();
    setProperty(publishedProperty);
    playSuccessHaptic();
    publishedSheet.open(publishedProperty);
    enablePush();
  }

  function openPreview(propertyId: string): void {
    navigation.navigate('PropertyDetail', { propertyId, isPreview: true });
  }

  return {
    checklistSheet,
    publishedSheet,
    publishListing: () => saveAndCheckProperty('publish', publishDraft),
    previewListing: () => saveAndCheckProperty('preview', openPreview),
  };
}
