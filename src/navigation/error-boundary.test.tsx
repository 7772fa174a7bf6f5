import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '@/shared/i18n/i18n';
import { AdaptersContext } from '@/shared/platform/adapters';

import { ErrorBoundary } from './error-boundary';
import { createFakeAdapters } from '../../dev/fakes/fake-adapters';

test('reports a render error and mounts the tree again on Restart', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const adapters = createFakeAdapters({ apiBaseUrl: '' });
  let renderError: Error | undefined = new Error('render failed');
  function Content() {
    if (renderError) throw renderError;
    return <Text>Content</Text>;
  }
  render(
    <AdaptersContext value={adapters}>
      <ErrorBoundary onError={adapters.crashReporter.captureError}>
        <Content />
      </ErrorBoundary>
    </AdaptersContext>,
  );
  expect(adapters.crashReporter.errors).toEqual([renderError]);

  renderError = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
