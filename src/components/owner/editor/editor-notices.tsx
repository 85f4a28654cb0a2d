import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { Notice } from '@/components/ui/notice';
import type { PropertyEditorState } from '@/hooks/use-property-editor';

export function EditorNotices({ editor }: { editor: PropertyEditorState }): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { discardEdits, hasRestoredEdits, property } = editor;
  return (
    <>
      <OfflineBanner message={t('notices.offline')} />
      {property?.status === 'suspended' && (
        <Notice
          tone="danger"
          message={t('notices.suspended')}
          actionLabel={t('notices.contactSupport')}
          onAction={() => navigation.navigate('NewTicket', { category: 'inquiry' })}
        />
      )}
      {hasRestoredEdits && (
        <Notice
          icon="history"
          message={t('notices.restored')}
          actionLabel={t('notices.discard')}
          onAction={discardEdits}
        />
      )}
    </>
  );
}
