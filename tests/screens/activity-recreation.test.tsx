// Android can destroy the activity and keep the JavaScript runtime, for example when the user
// swipes the app away. The next launch mounts the same root component again, with its stores.
import { render, screen } from '@testing-library/react-native';

import { createApp } from '@/app';

import { renderApp } from '../support/render-app';
import { connectToServer } from '../support/worker-server';

test('a root that mounts again in the same runtime is locked', async () => {
  const server = await connectToServer();
  const { session } = await server.createAccount();
  const { adapters } = await renderApp({ session });
  screen.unmount();
  const App = createApp(adapters);
  render(<App />);
  await screen.findByRole('tab', { name: 'Cards' });
  adapters.biometrics.outcome = 'cancelled';

  screen.unmount();
  render(<App />);

  expect(await screen.findByTestId('lock-screen')).toBeOnTheScreen();
});
