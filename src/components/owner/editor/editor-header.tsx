import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PropertyStatusBadge } from '@/components/owner/property-status-badge';
import { Header } from '@/components/ui/header';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { PropertyEditorState } from '@/hooks/use-property-editor';
import type { Publishing } from '@/hooks/use-publishing';

import { ListingMenu } from './listing-menu';

interface EditorHeaderProps {
  editor: PropertyEditorState;
  publishing: Publishing;
}

export function EditorHeader({ editor, publishing }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation('editor');
  const { formatName } = useFormat();
  const { form, property } = editor;
  const [nameAr, nameEn] = useWatch({ control: form.control, name: ['nameAr', 'nameEn'] });
  const menu = property && (
    <ListingMenu property={property} editor={editor} publishing={publishing} />
  );

  return (
    <Header backIcon="close" isCentered end={menu}>
      <Row gap="sm" justify="center" isFlexible>
        <Text role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
          {formatName({ nameAr, nameEn }) || t('title.new')}
        </Text>
        {property && <PropertyStatusBadge status={property.status} />}
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
