import { useState, type ReactElement } from 'react';

import { DiscardSheet } from './discard-sheet';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends Omit<SheetProps, 'swipeToClose'> {
  isDirty: boolean;
}

/** A `Sheet` that asks before it closes with unsaved input. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        swipeToClose={!isDirty}
        onClose={isDirty ? () => setIsPromptVisible(true) : onClose}
      />
      <DiscardSheet
        visible={isPromptVisible}
        onClose={() => setIsPromptVisible(false)}
        onConfirm={() => {
          setIsPromptVisible(false);
          onClose();
        }}
      />
    </>
  );
}
