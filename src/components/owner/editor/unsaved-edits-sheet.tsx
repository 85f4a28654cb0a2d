import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PropertyEditorState } from '@/hooks/use-property-editor';
import { getEditKey, selectEdits } from '@/store/editor-slice';
import { useAppStore } from '@/store/hooks';

/** Asks what to do with unsaved edits before the close button or a back gesture leaves them. */
export function UnsavedEditsSheet({ editor }: { editor: PropertyEditorState }): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [preventedAction, setPreventedAction] = useState<NavigationAction>();
  const { discardEdits, hasUnsavedEdits, isDraft, pendingAction, submitEdits } = editor;
  const canSave = isOnline && !editor.photoState.isUploading;

  usePreventRemove(isFocused && hasUnsavedEdits, ({ data: { action } }) => {
    // Deletion discards the edits and navigates before `hasUnsavedEdits` is rendered again.
    if (selectEdits(store.getState(), getEditKey(editor.property))) {
      setPreventedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function closeSheet(): void {
    setPreventedAction(undefined);
  }

  function leaveEditor(): void {
    // A slow save can end after the editor has closed, and the action would then close another screen.
    if (preventedAction && navigation.isFocused()) {
      navigation.dispatch(preventedAction);
    }
  }

  function saveAndLeave(): void {
    closeSheet();
    void submitEdits('save', leaveEditor);
  }

  function discardAndLeave(): void {
    discardEdits();
    leaveEditor();
  }

  function getMessage(): string {
    if (canSave) {
      return t(isDraft ? 'leave.draftMessage' : 'leave.listingMessage');
    }
    return t(isOnline ? 'leave.uploadingMessage' : 'leave.offlineMessage');
  }

  const footer = (
    <ActionBar isVertical>
      {canSave ? (
        <Button
          label={t('leave.save')}
          isBusy={pendingAction !== undefined}
          onPress={saveAndLeave}
        />
      ) : (
        <Button label={t('leave.keep')} onPress={leaveEditor} />
      )}
      <Button label={t('leave.discard')} variant="dangerOutline" onPress={discardAndLeave} />
    </ActionBar>
  );

  return (
    <Sheet
      isOpen={preventedAction !== undefined}
      onClose={closeSheet}
      title={t(canSave ? 'leave.title' : 'leave.keepTitle')}
      footer={footer}
    >
      <Text color="secondary">{getMessage()}</Text>
    </Sheet>
  );
}
