import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PropertyEditorState } from '@/hooks/use-property-editor';
import type { Publishing } from '@/hooks/use-publishing';
import type { OwnerProperty } from '@/store/api';

import { DeleteSheet } from './delete-sheet';
import { UnpublishSheet } from './unpublish-sheet';

interface ListingMenuProps {
  property: OwnerProperty;
  editor: PropertyEditorState;
  publishing: Publishing;
}

export function ListingMenu({ property, editor, publishing }: ListingMenuProps): ReactElement {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'unpublish' | 'delete'>();
  const { discardEdits, hasUnsavedEdits, isDraft, photoState, setProperty } = editor;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <>
      <IconButton icon="more" label={t('menu.title')} onPress={() => setOpenSheet('menu')} />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('menu.title')}>
        <ListGroup>
          <ListRow
            icon="eye"
            title={t('menu.preview')}
            subtitle={hasUnsavedEdits ? t('menu.savesFirst') : undefined}
            disabled={!isOnline}
            onPress={() => runAction(publishing.previewListing)}
          />
          {isDraft && (
            <ListRow
              icon="check"
              tone="green"
              title={t('menu.publish')}
              disabled={!isOnline || photoState.isUploading}
              onPress={() => runAction(publishing.publishListing)}
            />
          )}
          {property.status === 'published' && (
            <ListRow
              icon="lock"
              tone="orange"
              title={t('unpublish.action')}
              disabled={!isOnline}
              onPress={() => setOpenSheet('unpublish')}
            />
          )}
          <ListRow
            icon="trashFilled"
            isDestructive
            title={t('delete.action')}
            subtitle={property.isDeletable ? undefined : t('delete.unavailable')}
            disabled={!isOnline || !property.isDeletable}
            onPress={() => setOpenSheet('delete')}
          />
        </ListGroup>
      </Sheet>
      <UnpublishSheet
        propertyId={property.id}
        isOpen={openSheet === 'unpublish'}
        onUnpublished={setProperty}
        onClose={closeSheet}
      />
      <DeleteSheet
        propertyId={property.id}
        isOpen={openSheet === 'delete'}
        onDeleted={discardEdits}
        onClose={closeSheet}
      />
    </>
  );
}
