import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the inert `AppState` of the Jest preset, and returns a function that changes it. */
export function mockAppState(initialState: AppStateStatus): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
