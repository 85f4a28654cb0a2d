import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';

import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Seal } from './seal';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  start?: ReactNode;
  end?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'danger' : 'primary',
  start,
  end,
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
}: ListRowProps): ReactElement {
  const sealVariant = tone === 'danger' || tone === 'neutral' ? 'tinted' : 'solid';
  const content = (
    <Row gap="md" style={[styles.row, Boolean(subtitle) && styles.rowWithSubtitle]}>
      {icon && <Seal icon={icon} tone={tone} variant={sealVariant} size={sizes.smallControl} />}
      {start}
      <Column isFlexible>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="label" color="secondary">
          {value}
        </Text>
      ) : null}
      {end}
      {hasChevron && <Icon name="forward" color="secondary" />}
    </Row>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="caption" weight="medium" color="secondary">
          {title}
        </Text>
      ) : null}
      <Card padding="none">
        <View style={styles.groupContent}>
          {Children.map(Children.toArray(children), (row, index) => (
            <Fragment>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.sm },
  rowWithSubtitle: { paddingVertical: spacing.md },
  groupContent: { paddingHorizontal: spacing.lg },
});
