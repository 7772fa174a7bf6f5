import { createAppConfig } from '../app.config';

const PRODUCTION = {
  NODE_ENV: 'production',
  ALDER_API_URL: 'https://cards.example.com',
  ALDER_SUPPORT_PHONE: '+18005550123',
};

it('needs no setting in development', () => {
  expect(createAppConfig({}).extra).toMatchObject({ apiBaseUrl: undefined, sentryDsn: undefined });
});

it.each(['ALDER_API_URL', 'ALDER_SUPPORT_PHONE'])('requires %s in production', (name) => {
  expect(() => createAppConfig({ ...PRODUCTION, [name]: ' ' })).toThrow(
    `${name} is required in a production build`,
  );
});

it.each([
  ['ALDER_API_URL', 'http://cards.example.com', 'must use https in a production build'],
  ['ALDER_API_URL', 'cards.example.com', 'must be an http(s) URL'],
  ['ALDER_SUPPORT_PHONE', '800 555 0123', 'must start with + and the country code'],
  ['ALDER_APPLE_WALLET', 'yes', 'must be true or false'],
  ['ALDER_BUILD_NUMBER', '1.2', 'must be a positive integer'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => createAppConfig({ ...PRODUCTION, [name]: value })).toThrow(
    `${name} ${problem}, got "${value}"`,
  );
});

it('normalizes the API URL and the support number', () => {
  const { extra } = createAppConfig({
    ...PRODUCTION,
    ALDER_API_URL: ' https://cards.example.com/api/ ',
    ALDER_SUPPORT_PHONE: '+1 (800) 555-0123',
  });
  expect(extra).toMatchObject({
    apiBaseUrl: 'https://cards.example.com/api',
    supportPhoneNumber: '+18005550123',
  });
});

it('tells the app which platform has a Google Maps key', () => {
  const { extra } = createAppConfig({ ALDER_GOOGLE_MAPS_ANDROID_KEY: 'key' });
  expect(extra?.hasGoogleMapsKey).toEqual({ ios: false, android: true });
});
