import * as ScreenCapture from 'expo-screen-capture';

import { appSwitcherPrivacy } from './app-switcher-privacy';
import { isIos } from '../../tests/support/platform';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

it('blurs the preview on iOS and sets the secure flag on Android', async () => {
  await appSwitcherPrivacy.enable();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

it('removes the protection of its own platform', async () => {
  await appSwitcherPrivacy.disable();
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
