import { onlineManager } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/shared/api/api-error';

import { QueryView } from './query-view';
import { Text } from './text';

const failure = { isError: true, error: new ApiError({ code: 'timeout', message: 'timeout' }) };

function renderQuery(state: { data?: string; isError?: boolean; error?: unknown }) {
  const query = {
    data: undefined,
    dataUpdatedAt: Date.now(),
    error: null,
    isError: false,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

test('shows a skeleton while loading', () => {
  renderQuery({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const query = renderQuery(failure);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(query.refetch).toHaveBeenCalled();
});

test('a failed refresh keeps the content and shows its age', () => {
  renderQuery({ ...failure, data: 'cached content' });
  expect(screen.getByText('cached content')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Last updated: Today/);
});

test('offline without cached data, it explains instead of loading forever', () => {
  onlineManager.setOnline(false);
  renderQuery({});
  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});
