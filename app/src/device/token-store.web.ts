import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'agri.token';

export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  keep: (token: string) => AsyncStorage.setItem(KEY, token),
  forget: () => AsyncStorage.removeItem(KEY),
};
