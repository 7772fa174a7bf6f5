import type { PropsWithChildren, ReactElement } from 'react';

import { SheetHost } from './sheet-host';
import { ToastHost } from './toast';

/** Hosts sheets above `children`, and toasts above sheets. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <ToastHost />
    </>
  );
}
