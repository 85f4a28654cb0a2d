import { BottomSheetModal, type BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useDisableSwipeBack } from '@/hooks/use-disable-swipe-back';
import { useSheetPresentation } from '@/hooks/use-sheet-presentation';

import { IconButton } from './icon-button';
import { IsInSheetContext } from './sheet-context';
import { SheetDialog } from './sheet-host';
import { commonSheetProps, SheetBackdrop } from './sheet-parts';
import { Row } from './stack';
import { Text } from './text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetModalProps extends Pick<
  BottomSheetModalProps,
  'handleComponent' | 'backgroundStyle'
> {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  /** By default the sheet fits its content. */
  isFullHeight?: boolean;
  /** The minimum distance between the sheet and the top safe area. */
  topMargin?: number;
  children: ReactNode;
}

/** The modal behaviour of a sheet, without its layout. */
export function SheetModal({
  isOpen,
  onClose,
  label,
  isFullHeight = false,
  topMargin = spacing.xl,
  children,
  ...modalProps
}: SheetModalProps): ReactElement {
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);
  const { top } = useSafeAreaInsets();
  const isNested = use(IsInSheetContext);
  // A horizontal drag on the sheet would otherwise pop its screen and discard its input.
  useDisableSwipeBack(isOpen && !isNested);

  return (
    <BottomSheetModal
      {...commonSheetProps}
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={top + topMargin}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      {...modalProps}
    >
      <SheetDialog isOpen={isOpen} onClose={onClose} label={label}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </SheetDialog>
    </BottomSheetModal>
  );
}

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" variant="surface" label={t('actions.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
});
