import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from './use-hardware-back';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives an imperative `BottomSheetModal` from `isOpen`, and closes it on Android's back button. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useHardwareBack(isOpen, onClose);

  // The modal also reports a dismissal that `isOpen` caused; only a gesture has to reach `onClose`.
  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return { modalRef, handleDismiss };
}
