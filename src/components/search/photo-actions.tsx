import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FavouriteButton } from '@/components/property/favourite-button';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

interface PhotoActionsProps {
  propertyId: string;
  start?: ReactNode;
}

/** The controls over a card's photo. They are siblings of its link, so that screen readers reach them. */
export function PhotoActions({ propertyId, start }: PhotoActionsProps): ReactElement {
  return (
    <Row justify={start ? 'space-between' : 'flex-end'} style={styles.actions}>
      {start}
      <FavouriteButton propertyId={propertyId} size="small" />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    padding: spacing.xs + spacing.xxs,
    pointerEvents: 'box-none',
  },
});
