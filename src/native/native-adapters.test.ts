import * as Sentry from '@sentry/react-native';
import * as TaskManager from 'expo-task-manager';

import { createNativeAdapters } from './native-adapters';
import { isIos } from '../../tests/support/platform';

// The real config, so that a renamed field of `extra` fails here.
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: jest.requireActual('../../app.config').createAppConfig({
      ALDER_API_URL: 'https://cards.example.com',
      ALDER_SUPPORT_PHONE: '+18005550123',
      ALDER_SENTRY_DSN: 'https://key@sentry.example.com/1',
      ALDER_GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    }),
  },
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

// React Native defines this global, and Node 20 does not.
Object.assign(globalThis, { WebSocket: class {} });

beforeEach(() => jest.clearAllMocks());

it('takes its addresses from the build settings', () => {
  expect(createNativeAdapters().config).toMatchObject({
    apiBaseUrl: 'https://cards.example.com',
    supportPhoneNumber: '+18005550123',
  });
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'https://key@sentry.example.com/1' }),
  );
});

it("does not take one platform's map key for the other's", () => {
  expect(createNativeAdapters().map.isAvailable).toBe(isIos);
});

it('defines the background task before anything renders', () => {
  createNativeAdapters();
  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});
