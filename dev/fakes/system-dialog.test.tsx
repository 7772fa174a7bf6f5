import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from './fake-adapters';
import { SystemDialog } from './system-dialog';

function createInteractiveAdapters() {
  return createFakeAdapters({ apiBaseUrl: 'http://unused.invalid', isInteractive: true });
}

it.each([
  ['Recognize me', 'success'],
  ['Do not recognize me', 'failed'],
  ['Lock out the sensor', 'unavailable'],
  ['Cancel the prompt', 'cancelled'],
])('answers the biometric prompt "%s" with %s', async (name, expected) => {
  const { biometrics, dialogs } = createInteractiveAdapters();
  const result = biometrics.authenticate({ message: 'Unlock Alder', cancelLabel: 'Cancel' });
  render(<SystemDialog dialogs={dialogs} />);
  await userEvent.press(screen.getByRole('button', { name }));
  expect(await result).toBe(expected);
  expect(screen.queryByText('Unlock Alder')).not.toBeOnTheScreen();
});

it.each([
  ['Allow precise location', { lat: 45.52, lng: -122.68, accuracyMeters: 20 }],
  ['Allow approximate location', { lat: 45.52, lng: -122.68, accuracyMeters: 3000 }],
  ['Deny location', null],
])('after "%s", gives the position %j', async (name, expected) => {
  const { location, dialogs } = createInteractiveAdapters();
  const permission = location.requestForegroundPermission();
  render(<SystemDialog dialogs={dialogs} />);
  await userEvent.press(screen.getByRole('button', { name }));
  await permission;
  expect(await location.getCurrentPosition()).toEqual(expected);
});
