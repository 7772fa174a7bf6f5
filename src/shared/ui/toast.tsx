import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { toastShadow } from '@/shared/theme/tokens';

import { Button } from './button';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', tone: 'accent', visibilityTime: 3000 },
  info: { icon: 'information-circle', tone: 'frozen', visibilityTime: 4000 },
  error: { icon: 'alert-circle', tone: 'danger', visibilityTime: 6000 },
} as const;

/** Clears the tab bar, or a pinned footer button. */
const BOTTOM_BAR_HEIGHT = 76;
const ACTION_VISIBILITY_TIME_MS = 8000;

interface ToastOptions {
  type: keyof typeof TOAST_STYLES;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Shows and announces `message`. Errors and successes also play a haptic. */
export function showToast(options: ToastOptions): void {
  const { type, message, action } = options;
  if (type !== 'info') playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    // The library avoids the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    props: options,
    visibilityTime: action ? ACTION_VISIBILITY_TIME_MS : TOAST_STYLES[type].visibilityTime,
  });
}

function ToastContent({ isVisible, hide, props }: ToastConfigParams<ToastOptions>): ReactElement {
  const { t } = useTranslation();
  const { type, message, action } = props;
  const { icon, tone } = TOAST_STYLES[type];
  return (
    // The library keeps a dismissed toast mounted off screen.
    <View aria-hidden={!isVisible} className="w-full px-5">
      <View
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-track/50 bg-selected py-1.5 pl-4 pr-1.5"
        style={{ boxShadow: toastShadow }}
      >
        <Icon name={icon} size={22} tone={tone} />
        <Text
          role="alert"
          variant="label"
          weight="medium"
          maxFontSizeMultiplier={1.5}
          className="flex-1 py-1.5"
        >
          {message}
        </Text>
        {action ? (
          <Button
            size="sm"
            variant="text"
            className="max-w-[45%]"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        ) : (
          <IconButton
            plain
            icon="close"
            tone="muted"
            accessibilityLabel={t('actions.dismiss')}
            onPress={() => hide()}
          />
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: (params) => <ToastContent {...params} />,
  // Until the first toast, the library mounts an empty, focusable toast of its default type.
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      bottomOffset={insets.bottom + BOTTOM_BAR_HEIGHT}
      topOffset={insets.top + 8}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}
