import type { AppConfig } from '@/shared/platform/adapters';

import type { FakeAdapters } from '../../dev/fakes/fake-adapters';

/** For `prepare`. With no live refetch, each list request comes from the test's own action. */
export function disableLiveUpdates({ adapters }: { adapters: FakeAdapters }) {
  class IdleWebSocket extends EventTarget {
    close() {}
  }
  adapters.config.WebSocket = IdleWebSocket as unknown as AppConfig['WebSocket'];
}
