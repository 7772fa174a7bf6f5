import { fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext, type Adapters } from '@/shared/platform/adapters';

import { CategoryIcon } from './category-icon';
import { MerchantAvatar } from './merchant-avatar';

const adapters = { config: { apiBaseUrl: 'https://api.example.com' } } as Adapters;

function createAvatar(logoUrl: string | null) {
  return (
    <AdaptersContext.Provider value={adapters}>
      <MerchantAvatar logoUrl={logoUrl} category="gas" accessibilityLabel="Logo" />
    </AdaptersContext.Provider>
  );
}

test('loads a logo path from the API server', () => {
  render(createAvatar('/logos/1'));
  expect(screen.getByLabelText('Logo')).toHaveProp('source', {
    uri: 'https://api.example.com/logos/1',
  });
});

test('shows the category icon when the logo fails to load', () => {
  render(createAvatar('/logos/1'));
  fireEvent(screen.getByLabelText('Logo'), 'error');
  expect(screen.UNSAFE_getByType(CategoryIcon).props.category).toBe('gas');
});

test('a recycled row loads the next logo after a failure', () => {
  render(createAvatar('/logos/1'));
  fireEvent(screen.getByLabelText('Logo'), 'error');
  screen.rerender(createAvatar('/logos/2'));
  expect(screen.getByLabelText('Logo')).toBeOnTheScreen();
});
