import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/shared/theme/tokens';

import { IsInSheetContext } from './base-input';
import { IconButton } from './icon-button';
import { getCoveredViewProps, useIsSheetCovered } from './sheet-host';
import { SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './text';
import { useStackedLayout } from './use-stacked-layout';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const BACKDROP_OPACITY = 0.6;

/** Removes the library's English labels. Its default also merges a sheet into one element. */
const UNLABELLED_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called by the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  title: string;
  /** Drawn before the title. */
  leading?: ReactNode;
  /** Buttons below the content. */
  footer?: ReactNode;
  /** Fills the screen and does not scroll, for `children` that include a `BottomSheetFlatList`. */
  fullHeight?: boolean;
  /** Set it to false if `onClose` may leave the sheet visible: a swipe cannot be undone. */
  swipeToClose?: boolean;
}

function PresentedSheet({
  onClose,
  title,
  leading,
  footer,
  fullHeight = false,
  swipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isStacked = useStackedLayout();
  // Fixed at mount: on a change of `topInset`, the library reads shared values during render.
  const [topInset] = useState(insets.top + spacing.gap);
  const modalRef = useRef<BottomSheetModal>(null);

  // The modal outlives this component during its exit animation, when it must not call `onClose`.
  const onCloseRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  // A sheet is above the navigator, so it would cover a screen that a notification opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);

  const [isShown, setIsShown] = useState(false);
  const isCovered = useIsSheetCovered(isShown);
  const titleRef = useRef<View>(null);
  function handleAnimate(fromIndex: number): void {
    setIsShown(true);
    if (fromIndex === -1 && titleRef.current && Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        {...UNLABELLED_PROPS}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  const content = (
    <IsInSheetContext.Provider value>
      <View
        {...getCoveredViewProps(isCovered)}
        aria-modal
        role="dialog"
        accessibilityLabel={title}
        onAccessibilityEscape={requestClose}
        className={`gap-4 px-5 ${fullHeight ? 'flex-1' : ''}`}
        style={{ paddingBottom: insets.bottom + spacing.gap }}
      >
        <View className="flex-row items-center gap-3">
          {isStacked ? null : leading}
          <View ref={titleRef} accessible role="heading" className="flex-1">
            <Text variant="heading">{title}</Text>
          </View>
          <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={requestClose} />
        </View>
        {children}
        {footer ? <View className="gap-2 pt-1">{footer}</View> : null}
      </View>
    </IsInSheetContext.Provider>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...UNLABELLED_PROPS}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={swipeToClose}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={handleAnimate}
      onDismiss={requestClose}
    >
      {fullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** A bottom sheet. Its content renders in a portal, outside the contexts of the calling screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <PresentedSheet {...props} /> : null;
}
