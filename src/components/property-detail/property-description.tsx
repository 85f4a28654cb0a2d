import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { UserText } from '@/components/ui/user-text';
import type { Property } from '@/store/api';

/** The first 140 characters or so, ending at a word, of a text that has at least 40 more. */
const EXCERPT_PATTERN = /^.{100,140}(?=\s.{40})/s;

export const PropertyDescription = memo(function PropertyDescription({
  property,
}: {
  property: Property;
}): ReactElement | null {
  const { t, i18n } = useTranslation('property');
  const [isExpanded, setIsExpanded] = useState(false);
  const descriptions: Record<string, string> = {
    ar: property.description,
    en: property.descriptionEn,
  };
  const description = descriptions[i18n.language] || Object.values(descriptions).find(Boolean);
  if (!description) {
    return null;
  }

  const excerpt = EXCERPT_PATTERN.exec(description)?.[0];
  if (!excerpt) {
    return <UserText>{description}</UserText>;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <UserText>
        {isExpanded ? `${description} ` : `${excerpt}… `}
        <Text weight="semibold" color="primary">
          {t(isExpanded ? 'description.collapse' : 'description.expand')}
        </Text>
      </UserText>
    </Touchable>
  );
});
