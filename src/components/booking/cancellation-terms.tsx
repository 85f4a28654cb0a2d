import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type ColorName, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Quote } from '@/store/api';

function getTierColor(refundAmount: number, subtotal: number): ColorName {
  if (refundAmount === 0) {
    return 'danger';
  }
  return refundAmount === subtotal ? 'success' : 'warning';
}

interface TierSegmentProps {
  title: string;
  period: string;
  color: ColorName;
  isLast: boolean;
}

function TierSegment({ title, period, color, isLast }: TierSegmentProps): ReactElement {
  const fill = { backgroundColor: colors[color] };
  return (
    <Column accessible isFlexible>
      <Row style={styles.track}>
        <View style={[styles.dot, fill]} />
        <View style={[styles.line, fill]} />
        {isLast && <View style={[styles.dot, styles.checkInDot]} />}
      </Row>
      <Text variant="label" weight="semibold" color={color} style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" style={styles.text}>
        {period}
      </Text>
    </Column>
  );
}

/** The server's refund tiers on a line that runs from now to check-in. */
export function CancellationTerms({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const { formatInstant, formatMoney } = useFormat();
  const { refundTiers } = quote;
  const policy = t(`vocabulary:cancelPolicy.${quote.cancelPolicy}.name`);

  return (
    <Column gap="xs">
      <SectionHeader title={t('terms.title')} detail={t('terms.policy', { policy })} />
      <Row align="flex-start">
        {refundTiers.map(({ until, refundAmount }, index) => {
          const isLast = index === refundTiers.length - 1;
          const amount = formatMoney(refundAmount);
          const instant = formatInstant(until);
          return (
            <TierSegment
              key={until}
              title={refundAmount > 0 ? t('terms.refund', { amount }) : t('terms.noRefund')}
              period={isLast && index > 0 ? t('terms.untilCheckIn') : t('terms.until', { instant })}
              color={getTierColor(refundAmount, quote.subtotal)}
              isLast={isLast}
            />
          );
        })}
      </Row>
      <Text variant="footnote" color="secondary">
        {t(refundTiers.length > 0 ? 'terms.feeNotRefunded' : 'terms.notCancellable')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: spacing.xs },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
  checkInDot: { borderWidth: sizes.outline, borderColor: colors.secondary },
  line: { flex: 1, height: sizes.outline + sizes.hairline, opacity: opacities.disabled },
  text: { paddingEnd: spacing.sm },
});
