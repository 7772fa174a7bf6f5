// Generates the native projects in a temporary copy, with the wallet off and on, and checks them.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, describe, it } = require('node:test');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PROJECT_FILES = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];

const WALLET_PACKAGE = '@expensify/react-native-wallet';
const WALLET_ENTITLEMENT = /com\.apple\.developer\.payment-pass-provisioning<\/key>\s*<true\/>/;
const SDK_REPOSITORY = /maven \{ url "file:\/\/\$\{rootDir\}\/libs" \}/;

/** An empty file in place of Google's SDK: prebuild only copies it. */
const PLACEHOLDER_SDK = 'placeholder-sdk.aar';

const ENTITLEMENTS = 'ios/Alder/Alder.entitlements';
const INFO_PLIST = 'ios/Alder/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

function prebuildProject(settings) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'alder-prebuild-'));
  after(() => fs.rmSync(directory, { recursive: true }));
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  fs.writeFileSync(path.join(directory, PLACEHOLDER_SDK), '');

  const env = { PATH: process.env.PATH, HOME: directory, CI: '1', EXPO_OFFLINE: '1', ...settings };
  function runTool(name, args) {
    const executable = path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
    return execFileSync(executable, args, { cwd: directory, env, encoding: 'utf8' });
  }
  runTool('expo', ['prebuild', '--no-install']);

  return {
    readFile: (name) => fs.readFileSync(path.join(directory, name), 'utf8'),
    listLinkedPackages(platform) {
      const args = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(runTool('expo-modules-autolinking', args)).dependencies);
    },
  };
}

describe('a build with default settings', () => {
  const { readFile, listLinkedPackages } = prebuildProject({});

  it('has no wallet entitlement and no repository for the Google SDK', () => {
    assert.doesNotMatch(readFile(ENTITLEMENTS), WALLET_ENTITLEMENT);
    assert.doesNotMatch(readFile('android/build.gradle'), SDK_REPOSITORY);
  });

  for (const platform of ['ios', 'android']) {
    it(`links the other modules, but not the wallet, on ${platform}`, () => {
      const packages = listLinkedPackages(platform);
      assert.ok(packages.includes('react-native-maps'));
      assert.ok(!packages.includes(WALLET_PACKAGE));
    });
  }

  it('explains each iOS permission in English and French', () => {
    const keys = readFile(INFO_PLIST).match(/NS\w+UsageDescription/g);
    assert.deepEqual(keys.sort(), [
      'NSFaceIDUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    for (const key of keys) {
      assert.match(readFile(INFO_PLIST), new RegExp(`${key}</key>\\s*<string>Alder `));
      assert.match(readFile('ios/Alder/Supporting/fr.lproj/InfoPlist.strings'), new RegExp(key));
    }
  });

  it('allows push and background location', () => {
    assert.match(readFile(ENTITLEMENTS), /aps-environment/);
    assert.match(readFile(INFO_PLIST), /<string>location<\/string>/);
    assert.match(readFile(MANIFEST), /ACCESS_BACKGROUND_LOCATION"\/>/);
  });

  it('removes the media permissions and backup on Android', () => {
    assert.match(readFile(MANIFEST), /READ_MEDIA_IMAGES"[^>]*tools:node="remove"/);
    assert.match(readFile(MANIFEST), /READ_EXTERNAL_STORAGE"[^>]*tools:node="remove"/);
    assert.match(readFile(MANIFEST), /android:allowBackup="false"/);
  });

  it('writes a source map in an iOS release, which keeps the bundle small', () => {
    assert.match(readFile('ios/Alder.xcodeproj/project.pbxproj'), /SOURCEMAP_FILE = /);
  });

  it('opens alder:// links', () => {
    assert.match(readFile(INFO_PLIST), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>alder</);
    assert.match(readFile(MANIFEST), /android:scheme="alder"/);
  });
});

describe('a build with wallet and map settings', () => {
  const { readFile, listLinkedPackages } = prebuildProject({
    ALDER_APPLE_WALLET: 'true',
    ALDER_GOOGLE_TAP_AND_PAY_SDK: PLACEHOLDER_SDK,
    ALDER_GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    ALDER_GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  });

  it('has the wallet entitlement in the entitlements file, not in Info.plist', () => {
    assert.match(readFile(ENTITLEMENTS), WALLET_ENTITLEMENT);
    assert.doesNotMatch(readFile(INFO_PLIST), WALLET_ENTITLEMENT);
  });

  it('gives Gradle the configured SDK', () => {
    assert.match(readFile('android/build.gradle'), SDK_REPOSITORY);
    assert.equal(readFile(`android/libs/${PLACEHOLDER_SDK}`), '');
  });

  for (const platform of ['ios', 'android']) {
    it(`links the wallet on ${platform}`, () => {
      assert.ok(listLinkedPackages(platform).includes(WALLET_PACKAGE));
    });
  }

  it('gives each platform its Google Maps key', () => {
    assert.match(readFile('ios/Alder/AppDelegate.swift'), /provideAPIKey\("ios-maps-key"\)/);
    assert.match(readFile(MANIFEST), /geo\.API_KEY" android:value="android-maps-key"/);
  });
});
