import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UserText } from '@/components/ui/user-text';
import type { ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { HouseRules } from '@/store/api';

interface RuleRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  detail?: string;
}

export function RuleRow({ icon, iconColor, title, detail }: RuleRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon name={icon} color={iconColor} />
      <Column isFlexible>
        <Text variant="label" weight="medium">
          {title}
        </Text>
        {detail ? (
          <UserText variant="caption" color="secondary">
            {detail}
          </UserText>
        ) : null}
      </Column>
    </Row>
  );
}

interface HouseRulesSectionProps {
  rules: HouseRules;
  /** Further `RuleRow` elements. */
  children?: ReactNode;
}

export function HouseRulesSection({ rules, children }: HouseRulesSectionProps): ReactElement {
  const { t } = useTranslation('property');
  const { formatMoney } = useFormat();
  return (
    <Column gap="md">
      <SectionHeader title={t('rules.title')} />
      <Card gap="lg">
        <RuleRow
          icon="users"
          title={t(rules.familiesOnly ? 'rules.familiesOnly' : 'rules.allGroups')}
        />
        <RuleRow
          icon="confetti"
          title={t(rules.partiesAllowed ? 'rules.partiesAllowed' : 'rules.noParties')}
        />
        {rules.securityDeposit > 0 && (
          <RuleRow
            icon="wallet"
            title={t('rules.deposit', { amount: formatMoney(rules.securityDeposit) })}
            detail={t('rules.depositHint')}
          />
        )}
        {rules.text !== '' && (
          <RuleRow icon="document" title={t('rules.ownerRules')} detail={rules.text} />
        )}
        {children}
      </Card>
    </Column>
  );
}
