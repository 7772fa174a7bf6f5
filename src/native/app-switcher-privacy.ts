import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherPrivacy } from '@/shared/platform/adapters';

const MAX_BLUR_INTENSITY = 1;

/** Android has no app switcher protection of its own: its secure window flag blanks the preview. */
export const appSwitcherPrivacy: AppSwitcherPrivacy =
  Platform.OS === 'ios'
    ? {
        enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        enable: () => ScreenCapture.preventScreenCaptureAsync(),
        disable: () => ScreenCapture.allowScreenCaptureAsync(),
      };
