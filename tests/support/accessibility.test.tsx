import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { findUnlabelledControls } from './accessibility';

test.each([
  ['a button without a name', <Pressable key={0} role="button" />],
  ['a pressable without a role', <Pressable key={0} accessibilityLabel="Save" />],
  ['an input without a label', <TextInput key={0} placeholder="Amount" />],
  [
    'a control on a covered screen',
    <View key={0} aria-hidden>
      <Pressable role="button" />
    </View>,
  ],
])('reports %s', (_, element) => {
  render(element);

  expect(findUnlabelledControls()).toHaveLength(1);
});

test('accepts a name from a label or from text', () => {
  render(
    <>
      <TextInput accessibilityLabel="Amount" />
      <Pressable role="button">
        <Text>Save</Text>
      </Pressable>
    </>,
  );

  expect(findUnlabelledControls()).toEqual([]);
});
