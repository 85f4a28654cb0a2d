const { useImperativeHandle, useState } = require('react');
const libraryMock = require('@gorhom/bottom-sheet/mock');

/** The library's mock renders its content always. This one renders it only while presented. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}

module.exports = { ...libraryMock, __esModule: true, BottomSheetModal };
