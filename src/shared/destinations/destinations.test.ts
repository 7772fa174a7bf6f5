import { getDestinationName, isStateDestination, listDestinations } from './destinations';

test('a state and a country with the same letters are different places', () => {
  expect(getDestinationName('US-CA', 'fr')).toBe('Californie');
  expect(getDestinationName('CA', 'fr')).toBe('Canada');
});

test('the list has the 50 states and DC', () => {
  expect(listDestinations().filter(isStateDestination)).toHaveLength(51);
});

test.each(['en', 'fr'] as const)('no two listed destinations share a name in %s', (language) => {
  const names = listDestinations().map((code) => getDestinationName(code, language));

  expect(new Set(names).size).toBe(names.length);
});
