import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastHost } from './toast';

/** Hosts sheets above `children`, and toasts above sheets. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}
