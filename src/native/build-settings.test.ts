import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { readBuildSettings } from './build-settings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function setUpBuild(scriptURL: string, apiBaseUrl?: string) {
  Object.assign(Constants, { expoConfig: { extra: { apiBaseUrl } } });
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
}

it('uses the configured API URL', () => {
  setUpBuild('http://192.168.1.20:8081/index.bundle', 'https://cards.example.com');
  expect(readBuildSettings().apiBaseUrl).toBe('https://cards.example.com');
});

it.each([
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
])('without an API URL, derives the server from the bundle URL %s', (scriptURL, expected) => {
  setUpBuild(scriptURL);
  expect(readBuildSettings().apiBaseUrl).toBe(expected);
});

it('names the missing setting when the bundle is embedded', () => {
  setUpBuild('file:///Alder.app/main.jsbundle');
  expect(readBuildSettings).toThrow('ALDER_API_URL is unset');
});
