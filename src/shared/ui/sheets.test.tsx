import '@/shared/i18n/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';

import { FormSheet } from './form-sheet';
import { PickerSheet } from './picker-sheet';

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

describe('FormSheet', () => {
  async function closeFormSheet(isDirty: boolean) {
    const onClose = jest.fn();
    render(<FormSheet visible title="Rename" isDirty={isDirty} onClose={onClose} />);
    await pressButton('Close');
    return onClose;
  }

  test('closes at once without input', async () => {
    expect(await closeFormSheet(false)).toHaveBeenCalled();
  });

  test('stays open when the user keeps editing', async () => {
    const onClose = await closeFormSheet(true);
    await pressButton('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes when the user discards the input', async () => {
    const onClose = await closeFormSheet(true);
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalled();
  });
});

describe('PickerSheet', () => {
  function renderPicker(multiple = false) {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    const options = [
      { value: 'EG', label: 'Égypte' },
      { value: 'FR', label: 'France' },
    ];
    render(
      <PickerSheet
        visible
        title="Country"
        searchLabel="Search"
        options={options}
        selectedValues={[]}
        multiple={multiple}
        {...handlers}
      />,
    );
    return handlers;
  }

  test('search ignores case and accents', async () => {
    renderPicker();
    await userEvent.type(screen.getByLabelText('Search'), 'EGY');
    expect(screen.getByRole('radio')).toHaveAccessibleName('Égypte');
  });

  test('says when nothing matches', async () => {
    renderPicker();
    await userEvent.type(screen.getByLabelText('Search'), 'zz');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('a single choice closes the sheet', async () => {
    const { onSelect, onClose } = renderPicker();
    await userEvent.press(screen.getByRole('radio', { name: 'France' }));
    expect(onSelect).toHaveBeenCalledWith('FR');
    expect(onClose).toHaveBeenCalled();
  });

  test('a multiple choice leaves the sheet open', async () => {
    const { onClose } = renderPicker(true);
    await userEvent.press(screen.getByRole('checkbox', { name: 'France' }));
    expect(onClose).not.toHaveBeenCalled();
  });
});
