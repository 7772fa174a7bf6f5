import { getLinkAction } from './deep-links';

test('a path sets the screen and its id', () => {
  expect(getLinkAction('alder://cards/42/limits')).toMatchObject({
    payload: { name: 'Limits', params: { cardId: '42' } },
  });
});

test('a tab opens inside the tab navigator', () => {
  expect(getLinkAction('alder://insights')).toMatchObject({
    payload: { name: 'Tabs', params: { screen: 'Insights' } },
  });
});

test('a link cannot answer an alert', () => {
  const action = getLinkAction('alder://alerts/7?response=mine');

  expect(action?.payload).toHaveProperty('params', { alertId: '7' });
});

test.each([
  'alder://',
  'alder://nowhere',
  'alder://cards/..%2Fme',
  'other://cards',
  'http://localhost:8081/',
])('%s opens nothing', (url) => expect(getLinkAction(url)).toBeUndefined());
