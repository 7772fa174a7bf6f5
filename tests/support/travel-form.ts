import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from './actions';
import { getLocalDate } from './card-settings';

/** Presses the day `dayOffset` days from today, stepping to its month first. */
export async function pressDay(dayOffset: number) {
  const date = new Date(getLocalDate(dayOffset));
  const name = date.toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });
  const monthHeading = await screen.findByText(/^[A-Z][a-z]+ \d{4}$/);
  const shownMonth = new Date(`1 ${monthHeading.props.children} UTC`);
  const monthOffset =
    (date.getUTCFullYear() - shownMonth.getUTCFullYear()) * 12 +
    (date.getUTCMonth() - shownMonth.getUTCMonth());
  for (let stepCount = 0; stepCount < Math.abs(monthOffset); stepCount += 1) {
    await pressButton(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await pressButton(name);
}

/** Picks the first destination of a new notice. */
export async function chooseDestination(name: string, searchText = name) {
  await pressButton(/^Destinations/);
  await typeText('Search states and countries', searchText);
  await pressControl('checkbox', name);
  await pressButton('Done');
}
