import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from './session-store';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession<Value>(selectValue: (state: SessionState) => Value): Value {
  const store = useContext(SessionContext);
  if (store === null) {
    throw new Error('useSession requires an enclosing SessionContext provider');
  }
  return useStore(store, selectValue);
}
