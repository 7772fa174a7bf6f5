import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';

interface SheetStack {
  topSheetId?: string;
  /** Returns the function that removes `sheetId` again. */
  pushSheet?: (sheetId: string) => () => void;
}

const SheetStackContext = createContext<SheetStack>({});

/**
 * Returns the props that hide a covered view from VoiceOver and TalkBack. A sheet's `aria-modal`
 * is enough only in a browser: iOS applies it to the sheet's siblings, and Android ignores it.
 */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
  return {
    // Otherwise the view is flattened while uncovered, and its native children move on a change.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Keeps the calling sheet on the stack while `isShown`. True while another sheet is above it. */
export function useIsSheetCovered(isShown: boolean): boolean {
  const sheetId = useId();
  const { topSheetId, pushSheet } = useContext(SheetStackContext);
  useEffect(() => (isShown ? pushSheet?.(sheetId) : undefined), [isShown, pushSheet, sheetId]);
  return isShown && topSheetId !== undefined && topSheetId !== sheetId;
}

/** Draws sheets above `children`, which screen readers skip while a sheet is shown. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const topSheetId = sheetIds.at(-1);
  const stack = useMemo(() => ({ topSheetId, pushSheet }), [topSheetId, pushSheet]);

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View className="flex-1" {...getCoveredViewProps(topSheetId !== undefined)}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
