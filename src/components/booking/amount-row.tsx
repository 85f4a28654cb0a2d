import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

interface AmountRowProps {
  label: string;
  /** Baisa. */
  amount: number;
  isTotal?: boolean;
  amountColor?: ColorName;
}

export function AmountRow({ label, amount, isTotal, amountColor }: AmountRowProps): ReactElement {
  const money = useFormat().formatMoney(amount);
  const variant = isTotal ? 'heading' : 'label';
  return (
    <Row accessible role="group" aria-label={`${label}: ${money}`} gap="md" align="flex-start">
      <Text variant={variant} color={isTotal ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} weight={isTotal ? 'bold' : 'medium'} color={amountColor}>
        {money}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
