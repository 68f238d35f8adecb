import * as SecureStore from 'expo-secure-store';

const KEY = 'agri.token';

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  keep: (token: string) => SecureStore.setItemAsync(KEY, token),
  forget: () => SecureStore.deleteItemAsync(KEY),
};
