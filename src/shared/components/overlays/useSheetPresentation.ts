import {noop} from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Keyboard} from 'react-native';
import type {ActionSheetRef} from 'react-native-actions-sheet';

import {useIsScreenFocused} from '@shared/hooks';

interface ParentSheet {
  isVisible: boolean;
  updateNestedSheetCount: (update: (count: number) => number) => void;
}

export const ParentSheetContext = createContext<ParentSheet>({
  isVisible: true,
  updateNestedSheetCount: noop,
});

/**
 * Shows and hides an ActionSheet. A sheet hides only after its nested sheets, because dismissing an
 * iOS modal that presents another dismisses only the inner one and leaves the outer one on screen.
 */
export function useSheetPresentation(isOpen: boolean, onClosed: () => void = noop) {
  const sheetRef = useRef<ActionSheetRef>(null);
  const {isVisible: isParentVisible, updateNestedSheetCount} = useContext(ParentSheetContext);
  const isVisible = useIsScreenFocused() && isParentVisible && isOpen;
  // True from show() until the closing animation ends.
  const [isPresented, setIsPresented] = useState(false);
  const [nestedSheetCount, setNestedSheetCount] = useState(0);
  const reportClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (isVisible && !isPresented) {
      Keyboard.dismiss();
      sheetRef.current?.show();
      setIsPresented(true);
    } else if (!isVisible && isPresented && nestedSheetCount === 0) {
      sheetRef.current?.hide();
    }
  }, [isVisible, isPresented, nestedSheetCount]);

  // ActionSheet calls onClose before it unmounts its modal. This cleanup runs afterwards.
  useEffect(() => {
    if (isPresented) {
      updateNestedSheetCount(count => count + 1);
      return () => {
        updateNestedSheetCount(count => count - 1);
        reportClosed();
      };
    }
  }, [isPresented, updateNestedSheetCount]);

  const contextValue = useMemo(
    () => ({isVisible, updateNestedSheetCount: setNestedSheetCount}),
    [isVisible],
  );

  return {sheetRef, isVisible, contextValue, markHidden: () => setIsPresented(false)};
}
