import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { getAccentTone } from '@/constants/theme';
import { governorates, wilayatsByGovernorate } from '@/constants/vocabulary';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormat } from '@/hooks/use-format';
import { type Location, useListLocationSuggestionsQuery } from '@/store/api';
import type { CriteriaEditorProps } from '@/utils/search-criteria';
import { joinDetails } from '@/utils/text';

const MAX_QUERY_LENGTH = 100;
const EXAMPLE_WILAYAT_COUNT = 3;
const allGovernorates: Location[] = governorates.map((governorate) => ({ governorate }));

/** Returns the suggestions for `text`, or every governorate when it is empty. */
function useLocations(text: string): Location[] {
  const debouncedText = useDebouncedValue(text);
  // Unlike `currentData`, `data` keeps the previous suggestions until the next ones arrive.
  const { data, isError } = useListLocationSuggestionsQuery(
    { q: debouncedText },
    { skip: debouncedText === '' },
  );
  if (text === '') {
    return allGovernorates;
  }
  return data && !isError ? data.items : [];
}

interface WhereStepProps extends CriteriaEditorProps {
  onNext: () => void;
  onSubmit: () => void;
}

export function WhereStep({ criteria, onChange, onNext, onSubmit }: WhereStepProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatWilayat } = useFormat();
  const text = criteria.q?.trim() ?? '';
  const locations = useLocations(text);
  const selectedIcon = <Icon name="checkCircleFilled" color="primary" />;

  function selectLocation(location?: Location): void {
    onChange({ q: undefined, governorate: location?.governorate, wilayat: location?.wilayat });
    onNext();
  }

  function renderLocation({ governorate, wilayat }: Location, index: number): ReactElement {
    const governorateName = t(`vocabulary:governorate.${governorate}`);
    const exampleNames = wilayatsByGovernorate[governorate]
      .slice(0, EXAMPLE_WILAYAT_COUNT)
      .map(formatWilayat);
    return (
      <ListRow
        key={wilayat ?? governorate}
        icon="pinFilled"
        tone={getAccentTone(index + 1)}
        title={wilayat ? formatWilayat(wilayat) : governorateName}
        subtitle={
          wilayat
            ? t('sheet.where.wilayatIn', { governorate: governorateName })
            : joinDetails(...exampleNames)
        }
        end={criteria.governorate === governorate && criteria.wilayat === wilayat && selectedIcon}
        hasChevron={false}
        onPress={() => selectLocation({ governorate, wilayat })}
      />
    );
  }

  return (
    <>
      <TextField
        label={t('home.searchHint')}
        isLabelHidden
        icon="search"
        placeholder={t('home.searchHint')}
        defaultValue={criteria.q}
        onChangeText={(q) =>
          onChange({ q: q.trim() || undefined, governorate: undefined, wilayat: undefined })
        }
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={onSubmit}
      />
      <View>
        {text === '' ? (
          <ListRow
            icon="globeFilled"
            title={t('summary.anywhere')}
            end={!criteria.governorate && selectedIcon}
            hasChevron={false}
            onPress={() => selectLocation()}
          />
        ) : (
          <ListRow icon="search" title={t('sheet.where.searchText', { text })} onPress={onSubmit} />
        )}
        {locations.map(renderLocation)}
      </View>
    </>
  );
}
