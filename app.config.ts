import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';
import { z } from 'zod';

const ACCENT_COLOR = '#046B52';
const DARK_BACKGROUND_COLOR = '#08090A';
const LIGHT_BACKGROUND_COLOR = '#F4F6F5';
const ADAPTIVE_ICON_BACKGROUND_COLOR = '#0E261F';

const PERMISSION_TEXTS = {
  en: {
    NSFaceIDUsageDescription: 'Alder uses Face ID to unlock the app.',
    NSLocationWhenInUseUsageDescription:
      'Alder uses your approximate location to decline in-person purchases made far from your phone.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Alder updates your approximate location while the app is closed, so that your card keeps working wherever you take your phone.',
  },
  fr: {
    NSFaceIDUsageDescription: 'Alder utilise Face ID pour déverrouiller l’application.',
    NSLocationWhenInUseUsageDescription:
      'Alder utilise votre position approximative pour refuser les achats en personne faits loin de votre téléphone.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Alder actualise votre position approximative quand l’application est fermée, pour que votre carte fonctionne partout où vous emportez votre téléphone.',
  },
};

/**
 * Libraries and the project template declare these, and Alder uses none. DETECT_SCREEN_CAPTURE
 * must stay: expo-screen-capture registers a callback that requires it at startup.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const apiUrlSchema = z
  .string({ required_error: 'is required in a production build' })
  .regex(/^https?:\/\/[^\s/]+\S*$/, 'must be an http(s) URL');

const supportPhoneSchema = z
  .string({ required_error: 'is required in a production build' })
  .transform((phoneNumber) => phoneNumber.replace(/[\s().-]/g, ''))
  .pipe(z.string().regex(/^\+[1-9]\d{7,14}$/, 'must start with + and the country code'));

const developmentSettingsSchema = z.object({
  ALDER_API_URL: apiUrlSchema.optional(),
  ALDER_SUPPORT_PHONE: supportPhoneSchema.default('+18005550199'),
  ALDER_APP_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'must be a reverse domain name')
    .default('com.example.alder'),
  ALDER_BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .default('1'),
  ALDER_GOOGLE_MAPS_IOS_KEY: z.string().optional(),
  ALDER_GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  ALDER_GOOGLE_SERVICES_FILE: z.string().optional(),
  ALDER_SENTRY_DSN: z.string().url('must be a URL').optional(),
  SENTRY_ORG: z.string().optional(),
  SENTRY_PROJECT: z.string().optional(),
  ALDER_APPLE_WALLET: z.enum(['true', 'false'], { message: 'must be true or false' }).optional(),
  ALDER_GOOGLE_TAP_AND_PAY_SDK: z.string().optional(),
});

const productionSettingsSchema = developmentSettingsSchema.extend({
  ALDER_API_URL: apiUrlSchema.startsWith('https://', 'must use https in a production build'),
  ALDER_SUPPORT_PHONE: supportPhoneSchema,
});

type Environment = Record<string, string | undefined>;
type BuildSettings = z.infer<typeof developmentSettingsSchema>;

function parseBuildSettings(environment: Environment): BuildSettings {
  const isProduction = environment.NODE_ENV === 'production';
  const schema = isProduction ? productionSettingsSchema : developmentSettingsSchema;
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = path.join('.');
      return `- ${name} ${message}${values[name] ? `, got "${values[name]}"` : ''}`;
    });
    throw new Error(`Invalid build settings (see docs/phone-builds.md):\n${problems.join('\n')}`);
  }
  return result.data;
}

function listPlugins(settings: BuildSettings): ExpoConfig['plugins'] {
  const plugins: ExpoConfig['plugins'] = [
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: settings.ALDER_GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: settings.ALDER_GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      '@expensify/react-native-wallet',
      {
        // The plugin would write the entitlement to Info.plist. `ios.entitlements` sets it instead.
        enableApplePayProvisioning: false,
        googleTapAndPaySdkPath: settings.ALDER_GOOGLE_TAP_AND_PAY_SDK,
      },
    ],
  ];
  // This plugin only uploads source maps, and fails the native build without a Sentry project.
  if (settings.SENTRY_ORG && settings.SENTRY_PROJECT) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: settings.SENTRY_ORG, project: settings.SENTRY_PROJECT },
    ]);
  }
  return plugins;
}

export function createAppConfig(environment: Environment): ExpoConfig {
  const settings = parseBuildSettings(environment);
  return {
    name: 'Alder',
    slug: 'alder',
    version: '0.1.0',
    scheme: 'alder',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
    ios: {
      bundleIdentifier: settings.ALDER_APP_ID,
      buildNumber: settings.ALDER_BUILD_NUMBER,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en },
      entitlements:
        settings.ALDER_APPLE_WALLET === 'true'
          ? { 'com.apple.developer.payment-pass-provisioning': true }
          : {},
    },
    android: {
      package: settings.ALDER_APP_ID,
      versionCode: Number(settings.ALDER_BUILD_NUMBER),
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: settings.ALDER_GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ADAPTIVE_ICON_BACKGROUND_COLOR,
      },
    },
    plugins: listPlugins(settings),
    // src/native/build-settings.ts reads these at run time.
    extra: {
      apiBaseUrl: settings.ALDER_API_URL?.replace(/\/+$/, ''),
      supportPhoneNumber: settings.ALDER_SUPPORT_PHONE,
      sentryDsn: settings.ALDER_SENTRY_DSN,
      hasGoogleMapsKey: {
        ios: settings.ALDER_GOOGLE_MAPS_IOS_KEY !== undefined,
        android: settings.ALDER_GOOGLE_MAPS_ANDROID_KEY !== undefined,
      },
    },
  };
}

/** With a source map, Hermes leaves its debug tables out of the bundle. Android does by default. */
function withIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return project;
  });
}

export default function getAppConfig(): ExpoConfig {
  return withIosSourceMap(createAppConfig(process.env));
}
