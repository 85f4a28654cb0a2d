import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sealPaths } from '@/constants/brand-paths';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { PayoutSummary } from '@/store/api';

export const PAYOUT_CARD_HEIGHT = 106;
const WATERMARK = { size: 160, opacity: 0.12 };

function PayoutFigures({ summary }: { summary: PayoutSummary }): ReactElement {
  const { t } = useTranslation('owner');
  const { formatMoney } = useFormat();
  const isScheduled = summary.scheduledAmount > 0;
  const paidThisMonth = summary.months.at(-1)?.paidAmount ?? 0;
  return (
    <>
      <Text variant="caption" color="inverse">
        {t(isScheduled ? 'payouts.next' : 'payouts.upcoming')}
      </Text>
      <Text variant="display" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(isScheduled ? summary.scheduledAmount : summary.upcomingAmount)}
      </Text>
      <Text variant="caption" color="inverse">
        {paidThisMonth > 0
          ? t('payouts.paidThisMonth', { amount: formatMoney(paidThisMonth) })
          : t('payouts.schedule')}
      </Text>
    </>
  );
}

/** Without `summary` the card still opens Payouts, which has its own error state. */
export function PayoutCard({ summary }: { summary?: PayoutSummary }): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Payouts')} style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <Svg width={WATERMARK.size} height={WATERMARK.size} viewBox="0 0 48 48">
          <Path d={sealPaths.fourteenLobes} fill={colors.inverse} opacity={WATERMARK.opacity} />
        </Svg>
      </View>
      <Column isFlexible>
        {summary ? (
          <PayoutFigures summary={summary} />
        ) : (
          <Text variant="title" color="inverse">
            {t('payouts.title')}
          </Text>
        )}
      </Column>
      <View style={styles.arrow}>
        <Icon name="forward" color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PAYOUT_CARD_HEIGHT,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  watermark: { position: 'absolute', end: -WATERMARK.size / 4 },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
