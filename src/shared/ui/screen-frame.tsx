import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity } from '@/shared/theme/color';
import { spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { ConnectivityBanner } from './connectivity-banner';
import { useIsOnline } from './use-is-online';
import { useBottomInset, useRefreshControl, type RefreshHandler } from './use-screen-scroll';
import { useStackedLayout } from './use-stacked-layout';

export interface ScreenFrameProps extends PropsWithChildren {
  /** False for a body that scrolls itself, such as a `ScreenList` or a navigator. */
  scrollable?: boolean;
  onRefresh?: RefreshHandler;
  /** The main query's `dataUpdatedAt`, shown in the offline banner. */
  updatedAt?: number;
  /** Buttons pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** Fades content that scrolls under a pinned footer. At the end it covers only the padding. */
function FooterFade(): ReactElement {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[applyOpacity(background, 0), background]}
      style={{
        position: 'absolute',
        top: -spacing.gutter,
        left: 0,
        right: 0,
        height: spacing.gutter,
        pointerEvents: 'none',
      }}
    />
  );
}

/** Safe areas, keyboard avoidance, offline banner, gutter and gap of every screen. */
export function ScreenFrame({
  header,
  scrollable = true,
  onRefresh,
  updatedAt,
  footer,
  children,
}: ScreenFrameProps & { header?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const banner = useIsOnline() ? null : <ConnectivityBanner updatedAt={updatedAt} />;
  // At large font scales a pinned footer would leave no room for the content.
  const isFooterInline = useStackedLayout() && scrollable;
  const hasPinnedFooter = Boolean(footer) && !isFooterInline;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        {header}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{
              flexGrow: 1,
              gap: spacing.gap,
              paddingHorizontal: spacing.gutter,
              paddingBottom: spacing.gutter + (hasPinnedFooter ? 0 : bottomInset),
            }}
          >
            {banner}
            {children}
            {footer && isFooterInline ? <View className="mt-auto gap-2 pt-2">{footer}</View> : null}
          </ScrollView>
        ) : (
          <View className="flex-1 gap-3 px-5">
            {banner}
            {children}
          </View>
        )}
        {hasPinnedFooter ? (
          <View className="gap-2 px-5 pt-3" style={{ paddingBottom: spacing.gap + bottomInset }}>
            <FooterFade />
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
