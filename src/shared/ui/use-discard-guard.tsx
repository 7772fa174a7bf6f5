import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardSheet } from './discard-sheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it after a successful save, before navigating away. */
  disableGuard: () => void;
}

/** Asks before the screen is removed while `isDirty`, by any back button, gesture or action. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabledRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
    discardSheet: (
      <DiscardSheet
        visible={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        onConfirm={() => {
          setBlockedAction(undefined);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
