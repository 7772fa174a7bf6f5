import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from './actions';
import type { Credentials, ServerClient } from './server-client';

export async function submitCredentials({ username, password }: Credentials) {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function enterMailedCode(server: ServerClient, username: string) {
  await screen.findByLabelText('Six-digit code');
  await typeText('Six-digit code', await server.getOneTimeCode(username));
}

/** Signs in through the screens, up to the biometric offer. */
export async function signInThroughScreens(server: ServerClient, credentials: Credentials) {
  await submitCredentials(credentials);
  await enterMailedCode(server, credentials.username);
}
