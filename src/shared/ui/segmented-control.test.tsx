import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './segmented-control';

async function pressSegment(name: string) {
  const onChange = jest.fn();
  const segments = [
    { value: 'daily', label: 'Daily' },
    { value: 'monthly', label: 'Monthly' },
  ];
  render(
    <SegmentedControl
      accessibilityLabel="Period"
      segments={segments}
      value="daily"
      onChange={onChange}
    />,
  );
  await userEvent.press(screen.getByRole('radio', { name }));
  return onChange;
}

test('reports the value of a pressed segment', async () => {
  expect(await pressSegment('Monthly')).toHaveBeenCalledWith('monthly');
});

test('ignores a press on the checked segment', async () => {
  expect(await pressSegment('Daily')).not.toHaveBeenCalled();
  expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked();
});
