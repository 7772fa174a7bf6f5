// Keeps one test's state and timers from reaching the next.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';

import { runTeardowns } from './teardown';

// Cache expiry and throttled cache writes are timers that outlive the component tree.
const queryTimers = new Set<NodeJS.Timeout>();

function trackTimer(timer: NodeJS.Timeout) {
  queryTimers.add(timer.unref());
  return timer;
}

timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => trackTimer(setTimeout(callback, delay)),
  setInterval: (callback, delay) => trackTimer(setInterval(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Registered before Testing Library's own hook, so the tree is still mounted when it runs.
afterEach(runTeardowns);

beforeEach(async () => {
  queryTimers.forEach((timer) => clearTimeout(timer));
  queryTimers.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});
