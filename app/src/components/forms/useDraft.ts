import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

/** Keeps what was typed on the phone, and brings it back when the form next opens. */
export function useDraft<Values>(
  name: string | undefined,
  typed: Values | null,
  restore: (values: Values) => void,
) {
  const key = name && `draft:${name}`;
  const onFound = useEffectEvent((saved: string | null) => {
    if (saved && !typed) restore(JSON.parse(saved) as Values);
  });
  useEffect(() => {
    if (key) void AsyncStorage.getItem(key).then((saved) => onFound(saved));
  }, [key]);
  useEffect(() => {
    if (key && typed) void AsyncStorage.setItem(key, JSON.stringify(typed));
  }, [key, typed]);
  return () => {
    if (key) void AsyncStorage.removeItem(key);
  };
}
