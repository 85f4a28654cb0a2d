import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useOpenLegalPage } from '@/hooks/use-open-legal-page';

function LegalLink({ page }: { page: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();
  return (
    <Touchable role="link" onPress={() => openLegalPage(page)} style={styles.link}>
      <Text variant="footnote" color="secondary" style={styles.linkText}>
        {t(`legal.${page}`)}
      </Text>
    </Touchable>
  );
}

/** A row instead of nested text, so that each link has a full touch target. */
export function LegalConsent(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Row justify="center" isWrapping style={styles.consent}>
      <Text variant="footnote" color="secondary">
        {t('signIn.consent')}
      </Text>
      <Row justify="center" isWrapping style={styles.links}>
        <LegalLink page="terms" />
        <Text variant="footnote" color="secondary">
          {t('signIn.conjunction')}
        </Text>
        <LegalLink page="privacy" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: spacing.sm },
  links: { flexShrink: 1 },
  // The margin cancels the padding, which widens the target but not the gaps between the words.
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
