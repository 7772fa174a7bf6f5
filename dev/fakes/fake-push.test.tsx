import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from './fake-adapters';
import { PushBanner } from './push-banner';

const LABELS = {
  mineAction: 'This was me',
  notMineAction: 'Not me',
  suspiciousChannel: 'Suspicious activity',
  activityChannel: 'Card activity',
};

async function renderBanner() {
  const { push } = createFakeAdapters({ apiBaseUrl: 'http://unused.invalid' });
  await push.registerCategories(LABELS);
  render(<PushBanner push={push} />);
  return push;
}

it.each([
  [/Was this you\?/, 'open'],
  ['This was me', 'mine'],
  ['Not me', 'notMine'],
])('reports a tap on %s of a suspicious push as %s', async (name, action) => {
  const push = await renderBanner();
  const onTap = jest.fn();
  push.onTap(onTap);
  act(() => void push.emitPush('suspicious', 'alert-1'));
  await userEvent.press(screen.getByRole('button', { name }));
  expect(onTap.mock.calls).toEqual([[{ alertId: 'alert-1', action }]]);
  expect(screen.queryByTestId('push-banner')).not.toBeOnTheScreen();
});

it.each(['declined', 'overLimit'] as const)('shows a %s push without answers', async (type) => {
  const push = await renderBanner();
  act(() => void push.emitPush(type, 'alert-1'));
  expect(screen.getByTestId('push-banner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Not me' })).not.toBeOnTheScreen();
});

it('keeps a tap for the first listener only, as the native channel does', () => {
  const { push } = createFakeAdapters({ apiBaseUrl: 'http://unused.invalid' });
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  push.tapPush(push.emitPush('suspicious', 'alert-1'), 'notMine');
  push.onTap(firstListener);
  push.onTap(secondListener);
  expect(firstListener.mock.calls).toEqual([[{ alertId: 'alert-1', action: 'notMine' }]]);
  expect(secondListener).not.toHaveBeenCalled();
});
