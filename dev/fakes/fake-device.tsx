import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeAdapters } from './fake-adapters';
import { PushBanner } from './push-banner';
import { SystemDialog } from './system-dialog';

const PUSH_POLL_INTERVAL_MS = 1000;

/** Renders, above the app, what the operating system would: push banners, prompts and sheets. */
export function FakeDevice({
  adapters,
  children,
}: PropsWithChildren<{ adapters: FakeAdapters }>): ReactElement {
  useEffect(() => {
    // For the JavaScript console: `fakeAdapters.push.emitPush('suspicious', alertId)`.
    Object.assign(globalThis, { fakeAdapters: adapters });

    const interval = setInterval(() => {
      // As with a real push service, delivery resumes once the server is reachable.
      adapters.push.fetchPushes().catch(() => undefined);
    }, PUSH_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [adapters]);

  return (
    <View style={styles.device}>
      {children}
      <PushBanner push={adapters.push} />
      <SystemDialog dialogs={adapters.dialogs} />
    </View>
  );
}

const styles = StyleSheet.create({ device: { flex: 1 } });
