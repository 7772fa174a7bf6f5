import { waitFor } from '@testing-library/react-native';

import { renderApp } from './render-app';
import type { FakeAdapters } from '../../dev/fakes/fake-adapters';

/** Records each push token that the server has stored. `renderApp` restores `fetch` afterwards. */
function recordStoredTokens() {
  const storedTokens: string[] = [];
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const response = await sendRequest(request.clone());
    if (response.ok && request.url.endsWith('/me/push-token')) {
      storedTokens.push((await request.json()).token);
    }
    return response;
  };
  return storedTokens;
}

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Like `renderApp`, with a way to wait until the server knows the device's current token. */
export async function renderAppForPush({ prepare, ...options }: RenderOptions) {
  let storedTokens: string[] = [];
  const app = await renderApp({
    ...options,
    prepare(context) {
      storedTokens = recordStoredTokens();
      return prepare?.(context);
    },
  });
  const waitForRegistration = () =>
    waitFor(() => expect(storedTokens).toContain(app.adapters.push.token?.token));
  return { ...app, waitForRegistration };
}

/** Launches on a device that allows notifications, and waits until it is registered. */
export async function renderAppWithPush({ session }: Pick<RenderOptions, 'session'>) {
  const app = await renderAppForPush({
    session,
    prepare: ({ adapters }) => (adapters.push.permission = 'granted'),
  });
  await app.waitForRegistration();
  return app;
}

/** Returns the next push that the server has sent to this device, once its jobs have run. */
export async function receivePush({ push }: FakeAdapters) {
  const [received] = await push.fetchPushes();
  if (received === undefined) {
    throw new Error('The server sent no push to this device');
  }
  return received;
}
