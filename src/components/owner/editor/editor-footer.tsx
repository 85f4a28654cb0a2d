import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reportSuccess } from '@/components/state/outcome';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PropertyEditorState } from '@/hooks/use-property-editor';
import { getNextStep } from '@/utils/editor-steps';

interface EditorFooterProps {
  editor: PropertyEditorState;
  onPublish: () => void;
}

/** The main action of a draft is the next step, then Publish. That of a listing is to save. */
export function EditorFooter({ editor, onPublish }: EditorFooterProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isOnline = useIsOnline();
  const { changeStep, hasUnsavedEdits, isDraft, pendingAction, step, submitEdits } = editor;
  const { isUploading } = editor.photoState;
  const nextStep = getNextStep(step);
  const canSave = isOnline && (isDraft || (hasUnsavedEdits && !isUploading));

  function saveProperty(): void {
    void submitEdits('save', () =>
      reportSuccess(t(isDraft ? 'footer.draftSaved' : 'footer.changesSaved')),
    );
  }

  return (
    <ActionBar>
      <Button
        label={t(isDraft ? 'footer.saveDraft' : 'footer.saveChanges')}
        variant={isDraft ? 'secondary' : 'primary'}
        isBusy={pendingAction === 'save' || pendingAction === 'preview'}
        disabled={!canSave}
        onPress={saveProperty}
        style={styles.button}
      />
      {nextStep && (
        <Button
          label={t('common:actions.next')}
          variant={isDraft ? 'primary' : 'secondary'}
          isBusy={pendingAction === 'step' || pendingAction === 'publish'}
          onPress={() => changeStep(nextStep)}
          style={styles.button}
        />
      )}
      {!nextStep && isDraft && (
        <Button
          label={t(isUploading ? 'footer.uploading' : 'footer.publish')}
          isBusy={pendingAction === 'publish'}
          disabled={!isOnline || isUploading}
          onPress={onPublish}
          style={styles.button}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
