import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../support/actions';
import {
  changeControls,
  createTravelNotice,
  getControls,
  getLocalDate,
  listTravelNotices,
} from '../support/card-settings';
import { renderApp } from '../support/render-app';
import { DAY_MS } from '../support/time';
import { chooseDestination, pressDay } from '../support/travel-form';
import { connectToServer } from '../support/worker-server';

async function createAccount() {
  const server = await connectToServer();
  const account = await server.createAccount();
  return { ...account, server, link: `cards/${account.card.id}/travel` };
}

async function fillNewNotice(startOffset: number, endOffset: number) {
  await pressButton('Add a travel notice');
  await chooseDestination('Germany', 'allemagne');
  await pressDay(startOffset);
  await pressDay(endOffset);
}

test('a new notice is saved with the pressed days and appears in the list', async () => {
  const account = await createAccount();
  await renderApp(account);
  await fillNewNotice(3, 9);

  await typeText('Note (optional)', ' Conference ');
  await pressButton('Save notice');
  await screen.findByText('Notice saved');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: /^Germany, .*Starts in 3 days/ }),
  ).toBeOnTheScreen();
  expect(await listTravelNotices(account)).toMatchObject([
    {
      destinations: ['DE'],
      startDate: getLocalDate(3),
      endDate: getLocalDate(9),
      note: 'Conference',
    },
  ]);
});

test('an incomplete form names each problem', async () => {
  await renderApp(await createAccount());
  await pressButton('Plan a trip');

  await typeText('Note (optional)', 'x'.repeat(201));
  await pressButton('Save notice');

  expect(await screen.findByText('Choose at least one destination.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the first day of your trip.')).toBeOnTheScreen();
  expect(screen.getByText('Shorten the note to 200 characters.')).toBeOnTheScreen();
});

test('180 days are accepted and 181 are refused', async () => {
  await renderApp(await createAccount());
  await fillNewNotice(0, 179);
  await screen.findByText(/^180 days/);

  await pressButton(/^Last day/);
  await pressDay(180);

  expect(await screen.findByText(/^A notice covers up to 180 days/)).toBeOnTheScreen();
});

test('an eleventh destination is refused', async () => {
  const account = await createAccount();
  await createTravelNotice(account, { destinations: 'AD AE AF AG AI AL AM AO AR AT'.split(' ') });
  await renderApp(account);
  await pressButton(/^Andorra/);

  await pressButton('Add a destination');
  await pressControl('checkbox', 'Alaska');

  expect(await screen.findByText(/^A notice takes up to 10 destinations/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Alaska' })).not.toBeChecked();
});

test('a first day that the server finds past is reported at the dates', async () => {
  const account = await createAccount();
  await renderApp(account);
  await fillNewNotice(0, 5);
  await account.server.setClock(new Date(Date.now() + 2 * DAY_MS).toISOString());

  await pressButton('Save notice');

  expect(await screen.findByText('The first day can’t be in the past.')).toBeOnTheScreen();
});

test('a trip under way is extended without moving its past first day', async () => {
  const account = await createAccount();
  await account.server.setClock(new Date(Date.now() - 3 * DAY_MS).toISOString());
  await createTravelNotice(account, { startDate: getLocalDate(-2) });
  await account.server.setClock(null);
  await renderApp(account);
  await pressButton(/^California, .*Day 3 of 7/);

  await pressDay(8);
  await pressButton('Save notice');

  await screen.findByText('Notice saved');
  expect(await listTravelNotices(account)).toMatchObject([
    { startDate: getLocalDate(-2), endDate: getLocalDate(8) },
  ]);
});

test('a cancelled notice stays listed and can no longer be opened', async () => {
  const account = await createAccount();
  await createTravelNotice(account);
  await renderApp(account);
  await pressButton(/^California/);

  await pressButton('Cancel this notice');
  await pressButton('Cancel notice');

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^California/ })).not.toBeOnTheScreen();
});

test('a notice from the issuer comes after the cardholder’s own and is read-only', async () => {
  const account = await createAccount();
  await account.server.sendEvent(account.card, 'travelNotice.filed', {
    noticeId: 'notice_1',
    destinations: ['MX'],
    startDate: getLocalDate(),
    endDate: getLocalDate(1),
  });
  await createTravelNotice(account, { startDate: getLocalDate(2) });

  await renderApp(account);

  const [first, second] = await screen.findAllByText(/^(California|Mexico)$/);
  expect(first).toHaveTextContent('California');
  expect(second).toHaveTextContent('Mexico');
  expect(screen.queryByRole('button', { name: /^Mexico/ })).not.toBeOnTheScreen();
});

test('saving names what would still be declined, and leads to its control', async () => {
  const account = await createAccount();
  await changeControls(account, { locationMode: 'region', blockedCategories: ['gas'] });
  await renderApp(account);
  await fillNewNotice(3, 9);

  await pressButton('Save notice');

  expect(await screen.findAllByLabelText(/Will work$/)).toHaveLength(5);
  await pressButton(/Would be declined: you blocked gas stations/);
  expect(await screen.findByRole('switch', { name: 'Gas' })).not.toBeChecked();
});

test('saving in nearPhone mode offers My region', async () => {
  const account = await createAccount();
  await changeControls(account, { locationMode: 'nearPhone' });
  await renderApp(account);
  await fillNewNotice(3, 9);
  await pressButton('Save notice');

  await pressButton('Switch to My region');

  await waitFor(async () => expect((await getControls(account)).locationMode).toBe('region'));
});

test('offline, a notice can be read but not added, saved or cancelled', async () => {
  const account = await createAccount();
  await createTravelNotice(account);
  const { network } = await renderApp(account);
  await screen.findByText('California');

  network.goOffline();

  await screen.findByRole('button', { name: 'Add a travel notice', disabled: true });
  await pressButton(/^California/);
  expect(await screen.findByRole('button', { name: 'Save notice' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel this notice' })).toBeDisabled();
});
