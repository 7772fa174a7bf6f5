import { createContext, useContext } from 'react';

import type { ApiClient } from './api-client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session. While signed out, it sends no token. */
export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (api === null) {
    throw new Error('useApi requires an enclosing ApiContext provider');
  }
  return api;
}
