import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { type ApiClient, createApiClient } from '@/shared/api/api-client';
import { createQueryClient } from '@/shared/api/query-client';
import { deletePersistedQueries, startQueryPersistence } from '@/shared/api/query-persistence';
import type { Adapters } from '@/shared/platform/adapters';

export const BIOMETRIC_UNLOCK_STORAGE_KEY = 'isBiometricUnlockEnabled';

export type SessionStatus = 'restoring' | 'signedOut' | 'locked' | 'unlocked';

/** `unauthorized` is a session that expired or was revoked. */
export type SessionEndReason = 'signOut' | 'unauthorized';

/** Replaced at each sign-in and sign-out, so a late response cannot reach the next user. */
type SessionScope = {
  token: string | null;
  api: ApiClient;
  queryClient: QueryClient;
};

export type SessionState = SessionScope & {
  status: SessionStatus;
  endReason: SessionEndReason | null;
  isBiometricUnlockEnabled: boolean;
  isBiometricOfferPending: boolean;
  /** Loads the stored session, which starts locked. */
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  /** Deletes the token and the cached data from this device. */
  endSession(reason: SessionEndReason): Promise<void>;
  lockSession(): void;
  unlockSession(): void;
  /** Also answers the offer that follows a sign-in. */
  setBiometricUnlockEnabled(isEnabled: boolean): Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(adapters: Adapters): SessionStore {
  const { config, secureStorage, biometrics, crashReporter } = adapters;
  let stopQueryPersistence: (() => Promise<void>) | undefined;

  return createStore<SessionState>((set, get) => {
    function createAnonymousScope(): SessionScope {
      const api = createApiClient({ baseUrl: config.apiBaseUrl });
      return { token: null, api, queryClient: createQueryClient() };
    }

    async function createAuthenticatedScope(token: string): Promise<SessionScope> {
      function onUnauthorized(): void {
        if (get().token === token) {
          void get().endSession('unauthorized');
        }
      }
      const api = createApiClient({
        baseUrl: config.apiBaseUrl,
        session: { token, onUnauthorized },
      });
      const queryClient = createQueryClient();
      stopQueryPersistence = await startQueryPersistence(queryClient);
      return { token, api, queryClient };
    }

    async function deleteUserData(): Promise<void> {
      await stopQueryPersistence?.();
      stopQueryPersistence = undefined;
      await deletePersistedQueries();
      await AsyncStorage.removeItem(BIOMETRIC_UNLOCK_STORAGE_KEY);
    }

    return {
      ...createAnonymousScope(),
      status: 'restoring',
      endReason: null,
      isBiometricUnlockEnabled: false,
      isBiometricOfferPending: false,

      async restoreSession() {
        try {
          const token = await secureStorage.getSessionToken();
          if (token === null) {
            await deleteUserData();
            set({ status: 'signedOut' });
            return;
          }
          const storedChoice = await AsyncStorage.getItem(BIOMETRIC_UNLOCK_STORAGE_KEY);
          const scope = await createAuthenticatedScope(token);
          set({ ...scope, status: 'locked', isBiometricUnlockEnabled: storedChoice === 'true' });
        } catch (error) {
          crashReporter.captureError(error);
          set({ status: 'signedOut' });
        }
      },

      async startSession(token) {
        await deleteUserData();
        await secureStorage.setSessionToken(token);
        const isBiometricOfferPending = (await biometrics.getEnrolledType()) !== null;
        const scope = await createAuthenticatedScope(token);
        set({ ...scope, status: 'unlocked', endReason: null, isBiometricOfferPending });
      },

      async endSession(endReason) {
        const { queryClient } = get();
        set({
          ...createAnonymousScope(),
          status: 'signedOut',
          endReason,
          isBiometricUnlockEnabled: false,
          isBiometricOfferPending: false,
        });
        await Promise.all([secureStorage.deleteSessionToken(), deleteUserData()]).catch(
          crashReporter.captureError,
        );
        queryClient.clear();
      },

      lockSession() {
        if (get().status === 'unlocked') {
          set({ status: 'locked' });
        }
      },

      unlockSession() {
        if (get().status === 'locked') {
          set({ status: 'unlocked' });
        }
      },

      async setBiometricUnlockEnabled(isEnabled) {
        set({ isBiometricUnlockEnabled: isEnabled, isBiometricOfferPending: false });
        await AsyncStorage.setItem(BIOMETRIC_UNLOCK_STORAGE_KEY, String(isEnabled));
      },
    };
  });
}
