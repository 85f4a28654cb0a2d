import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Locale } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { changeLocale } from '@/store/locale-thunks';

const LOCALES: Locale[] = ['ar', 'en'];

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation(['account', 'auth']);
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const locale = i18n.language as Locale;

  function selectLocale(selectedLocale: Locale): void {
    setIsSheetOpen(false);
    void dispatch(changeLocale(selectedLocale));
  }

  return (
    <>
      <ListRow
        icon="globeFilled"
        title={t('language.title')}
        value={t(`auth:languageName.${locale}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('language.title')} onClose={() => setIsSheetOpen(false)}>
        <OptionList
          label={t('language.title')}
          options={LOCALES.map((value) => ({ value, label: t(`auth:languageName.${value}`) }))}
          value={locale}
          onChange={selectLocale}
        />
        <Text variant="caption" color="secondary">
          {t('language.hint')}
        </Text>
      </Sheet>
    </>
  );
}
