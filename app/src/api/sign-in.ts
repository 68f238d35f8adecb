import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from '@/device/token-store';
import { LANGUAGE_KEY } from '@/i18n';
import { queryClient } from './cache';
import { bearerToken, callServer } from './client';

/** Cached answers, drafts and the role belong to one user. The language belongs to the phone. */
async function forgetUser(): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'GET /health' });
  await tokenStore.forget();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== LANGUAGE_KEY));
}

// The token also goes when the server refuses it.
bearerToken.subscribe(() => {
  if (!bearerToken.get()) void forgetUser();
});

export async function resumeSignIn(): Promise<void> {
  const token = await tokenStore.read();
  if (token) bearerToken.set(token);
}

export async function signIn(token: string): Promise<void> {
  await forgetUser();
  await tokenStore.keep(token);
  bearerToken.set(token);
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOut(): void {
  callServer('POST /auth/sign-out').catch(() => undefined);
  bearerToken.set(null);
}
