// These tests render sheets through the library's real portal, which its packaged mock omits.
import '@/shared/i18n/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type PropsWithChildren } from 'react';
import { Text } from 'react-native';

import { PickerSheet } from './picker-sheet';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

type ModalProps = PropsWithChildren<{ onAnimate(fromIndex: number, toIndex: number): void }>;

jest.mock('@gorhom/bottom-sheet', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  function BottomSheetModal({ onAnimate, children }: ModalProps) {
    const startOpening = useEffectEvent(() => onAnimate(-1, 0));
    useEffect(() => startOpening(), []);
    return <Portal>{children}</Portal>;
  }
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
  };
});

function createScreen(openSheetTitles: string[]) {
  return (
    <SheetHost>
      <Text>Screen</Text>
      {['Lower', 'Upper'].map((title) => (
        <Sheet
          key={title}
          title={title}
          visible={openSheetTitles.includes(title)}
          onClose={jest.fn()}
        />
      ))}
    </SheetHost>
  );
}

/** Queries skip the elements that are hidden from a screen reader. */
function listReachableTexts() {
  return screen.queryAllByText(/Screen|Lower|Upper/).map(({ children }) => children.join());
}

test('a screen reader skips the screen behind a sheet', () => {
  render(createScreen(['Lower']));
  expect(listReachableTexts()).toEqual(['Lower']);
});

test('a screen reader reaches the screen again when its sheet closes', () => {
  render(createScreen(['Lower']));
  screen.rerender(createScreen([]));
  expect(listReachableTexts()).toEqual(['Screen']);
});

test('a sheet is hidden from TalkBack while another is above it', () => {
  const listImportance = () =>
    ['Lower', 'Upper'].map(
      (title) =>
        screen.queryByLabelText(title, { includeHiddenElements: true })?.props
          .importantForAccessibility,
    );
  render(createScreen(['Lower']));

  screen.rerender(createScreen(['Lower', 'Upper']));
  expect(listImportance()).toEqual(['no-hide-descendants', 'auto']);

  screen.rerender(createScreen(['Lower']));
  expect(listImportance()).toEqual(['auto', undefined]);
});

test("a picker's search field has the typed text in the first commit", () => {
  const committedValues: string[] = [];
  let isTyping = false;
  function recordValue() {
    if (isTyping) committedValues.push(screen.getByLabelText('Search').props.value);
  }
  render(
    <Profiler id="picker" onRender={recordValue}>
      <SheetHost>
        <PickerSheet
          visible
          title="Country"
          searchLabel="Search"
          options={[]}
          selectedValues={[]}
          onSelect={jest.fn()}
          onClose={jest.fn()}
        />
      </SheetHost>
    </Profiler>,
  );

  isTyping = true;
  fireEvent.changeText(screen.getByLabelText('Search'), 'F');

  expect(committedValues[0]).toBe('F');
});
