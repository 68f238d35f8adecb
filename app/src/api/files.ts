import type { Answer, Call, Contract, Request } from '@agri/core/contract/index';
import { MAX_UPLOAD_BYTES } from '@agri/core/rules/uploads';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { announce } from '@/context/announcements';
import type { ChosenFile } from '@/device/choose-files';
import { handOver, postFile } from '@/device/files';
import { SERVER_ADDRESS } from '@/device/server-address';
import { shrinkPhoto } from '@/device/shrink-photo';
import { i18n } from '@/i18n';
import { refreshAnswers } from './cache';
import { configFor, http, noAnswer, promptIfUnverified, readAnswer, type RequestParts } from './client';
import { Refusal, refusalOf } from './refusal';

export type StoredFile = Answer<'POST /uploads'>;

type CallWithFile<Part extends string> = {
  [C in Call]: Contract[C] extends Record<Part, 'file'> ? C : never;
}[Call];

const DOWNLOAD_TIMEOUT = 60_000;

/** The full address of a file that an answer named. */
export function fileAddress(url: string): string {
  return SERVER_ADDRESS + url;
}

export function showStoredFile({ url }: { url: string }): void {
  void Linking.openURL(fileAddress(url));
}

async function readyToSend(chosen: ChosenFile): Promise<ChosenFile> {
  if (chosen.mimeType.startsWith('image/')) {
    return shrinkPhoto(chosen).catch(() => {
      throw new Refusal(422, { code: 'unreadable_photo', message: i18n.t('common.files.unreadable') });
    });
  }
  if ((chosen.size ?? 0) <= MAX_UPLOAD_BYTES) return chosen;
  throw new Refusal(413, { code: 'too_large', message: i18n.t('common.files.tooLarge') });
}

export async function uploadFile<C extends CallWithFile<'body'>>(
  call: C,
  chosen: ChosenFile,
  onProgress: (share: number) => void,
  request?: Request<C>,
  key?: string,
): Promise<Answer<C>> {
  const file = await readyToSend(chosen);
  const { headers, ...config } = configFor(call, request as RequestParts, key);
  const url = http.getUri(config);
  const { status, body } = await postFile({ url, headers, file, onProgress }).catch(noAnswer);
  return readAnswer<C>(status, body, headers);
}

/** Sends one file to a call whose answer the screen then shows. With a `key`, sending it again acts once. */
export function useUpload<C extends CallWithFile<'body'>>(call: C, key?: string) {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ file, request }: { file: ChosenFile; request?: Request<C> }) =>
      uploadFile(call, file, setProgress, request, key),
    onMutate: () => setProgress(0),
    onSuccess: () => void refreshAnswers(),
    onError: promptIfUnverified,
  });
  return {
    upload: (file: ChosenFile, request?: Request<C>, onDone?: (answer: Answer<C>) => void) =>
      mutation.mutate({ file, request }, { onSuccess: onDone }),
    answer: mutation.data,
    progress,
    busy: mutation.isPending,
    refusal: mutation.error,
    reset: mutation.reset,
  };
}

async function download(call: Call, request: RequestParts): Promise<void> {
  const config = { ...configFor(call, request), timeout: DOWNLOAD_TIMEOUT };
  const { status, data, headers } = await http<ArrayBuffer>({ ...config, responseType: 'arraybuffer' }).catch(
    noAnswer,
  );
  if (status >= 300) readAnswer(status, new TextDecoder().decode(data), config.headers);
  const name = /filename="?([^";/]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'agri-market';
  await handOver(data, name, String(headers['content-type']));
}

/** Fetches a file and opens the phone's share sheet; a browser saves it. */
export function useDownload<C extends CallWithFile<'response'>>(call: C) {
  const mutation = useMutation({
    mutationFn: (request: Request<C>) => download(call, request as RequestParts),
    onError: (error) => announce(refusalOf(error).message),
  });
  return { download: (request: Request<C>) => mutation.mutate(request), busy: mutation.isPending };
}
