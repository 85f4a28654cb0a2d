import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectUpload } from '@/store/uploads-slice';

const FAILURE_OPACITY = 0.94;

interface UploadOverlayProps {
  photoId: string;
  onRetry: () => void;
}

/** Covers a photo that is not on the server. An upload that a restart interrupted counts as failed. */
export function UploadOverlay({ photoId, onRetry }: UploadOverlayProps): ReactElement {
  const { t } = useTranslation('editor');
  const { progress, refusalMessage } =
    useAppSelector((state) => selectUpload(state, photoId)) ?? {};

  if (progress !== undefined) {
    const label = t('photos.uploading', { percent: Math.round(progress * 100) });
    return (
      <Column gap="sm" justify="center" style={styles.progress}>
        <Text variant="label" weight="medium" color="inverse" isCentered>
          {label}
        </Text>
        <ProgressBar progress={progress} label={label} color="inverse" trackColor="inverseTrack" />
      </Column>
    );
  }
  return (
    <Column gap="sm" justify="space-between" style={styles.failure}>
      <Row role="alert" gap="xs" style={styles.failureTitle}>
        <Icon name="warningFilled" size={iconSizes.sm} color="danger" />
        <Column isFlexible>
          <Text variant="footnote" weight="semibold" color="danger">
            {t('photos.failed')}
          </Text>
        </Column>
      </Row>
      {refusalMessage ? (
        <Text variant="footnote" color="danger">
          {refusalMessage}
        </Text>
      ) : null}
      <Button
        label={t('photos.retry')}
        icon="refresh"
        variant="danger"
        size="small"
        onPress={onRetry}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  failure: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
    opacity: FAILURE_OPACITY,
  },
  // Leaves room for the tile's remove button.
  failureTitle: { marginEnd: spacing.xl },
});
