import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The ids of a screen's open sheets, with the topmost last. */
const OpenSheetIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => {},
]);

/** `aria-modal` is insufficient: TalkBack ignores it, and VoiceOver applies it only to siblings. */
function getScreenReaderProps(isHidden: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
    // With view flattening, each change of `isHidden` would reparent the native children.
    collapsable: false,
  };
}

/** Renders a screen's sheets above it, and hides it from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const openSheetIdsState = useState<string[]>([]);
  const [openSheetIds] = openSheetIdsState;
  return (
    <OpenSheetIdsContext value={openSheetIdsState}>
      <BottomSheetModalProvider>
        <View
          testID="sheet-host-screen"
          {...getScreenReaderProps(openSheetIds.length > 0)}
          style={styles.flexible}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetIdsContext>
  );
}

interface SheetDialogProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  children: ReactNode;
}

/** A sheet's accessibility container. It is hidden while another sheet is above it. */
export function SheetDialog({ isOpen, onClose, label, children }: SheetDialogProps): ReactElement {
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = use(OpenSheetIdsContext);
  const isCovered = openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      // `false` would override `accessibilityElementsHidden`.
      aria-hidden={isOpen ? undefined : true}
      aria-label={label}
      onAccessibilityEscape={onClose}
      {...getScreenReaderProps(isCovered)}
      style={styles.flexible}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
