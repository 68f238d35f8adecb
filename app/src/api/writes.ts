import type { Answer, Call, Request } from '@agri/core/contract/index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { useRef, useState } from 'react';
import { announce } from '@/context/announcements';
import { refreshAnswers } from './cache';
import { callServer, promptIfUnverified } from './client';
import { refusalOf } from './refusal';

interface WriteOptions {
  /** Keeps an unanswered write's key on the phone, so that repeating it after a restart pays only once. */
  durable?: boolean;
  /** False for a call that changes nothing on screen. */
  refresh?: boolean;
  /** Milliseconds to wait, for a call that is slow by nature. */
  timeout?: number;
}

export function newKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Gives a write the same idempotency key until the server has answered it or its input changes. */
function useWriteKeys(durable: boolean) {
  const unanswered = useRef<{ input: string; key: string }>(null);
  return {
    async keyFor(input: string): Promise<string> {
      if (unanswered.current?.input !== input) unanswered.current = { input, key: newKey() };
      if (!durable) return unanswered.current.key;
      const { key: fresh } = unanswered.current;
      const key = (await AsyncStorage.getItem(`write:${input}`)) ?? fresh;
      await AsyncStorage.setItem(`write:${input}`, key);
      return key;
    },
    async answered(input: string): Promise<void> {
      unanswered.current = null;
      if (durable) await AsyncStorage.removeItem(`write:${input}`);
    },
  };
}

export function useWrite<C extends Call>(
  call: C,
  { durable = false, refresh = true, timeout }: WriteOptions = {},
) {
  const keys = useWriteKeys(durable);
  const [refreshing, setRefreshing] = useState(false);
  const mutation = useMutation({
    mutationFn: async (request: Request<C>) => {
      const input = JSON.stringify([call, request]);
      try {
        const answer = await callServer(call, request, { key: await keys.keyFor(input), timeout });
        await keys.answered(input);
        return answer;
      } catch (error) {
        const refusal = refusalOf(error);
        if (!refusal.uncertain) await keys.answered(input);
        promptIfUnverified(refusal);
        throw refusal;
      }
    },
    // A refusal often means that the record has moved on, so it refreshes the screen too.
    onSettled: (_, refusal) => {
      if (!refresh) return;
      setRefreshing(!refusal);
      void refreshAnswers().finally(() => setRefreshing(false));
    },
  });
  return {
    /** For forms and confirmations, which show a thrown `Refusal` themselves. */
    send: (request: Request<C>): Promise<Answer<C>> => mutation.mutateAsync(request),
    /** For a lone button: a refusal goes to the snackbar. */
    fire: (request: Request<C>, onDone?: (answer: Answer<C>) => void): void =>
      void mutation.mutateAsync(request).then(onDone, (error: unknown) => announce(refusalOf(error).message)),
    busy: mutation.isPending || refreshing,
    refusal: mutation.error,
    reset: mutation.reset,
  };
}
