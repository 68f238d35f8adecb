import type { Answer, Call, RefusalBody, Request } from '@agri/core/contract/index';
import { addressOf } from '@agri/core/contract/path';
import NetInfo from '@react-native-community/netinfo';
import { type AxiosRequestConfig, create, isAxiosError, isCancel } from 'axios';
import { verificationPromptShown } from '@/context/announcements';
import { createStore } from '@/context/store';
import { SERVER_ADDRESS } from '@/device/server-address';
import { i18n } from '@/i18n';
import { Refusal } from './refusal';

const READ_TIMEOUT = 10_000;
const WRITE_TIMEOUT = 30_000;

export const bearerToken = createStore<string | null>(null);

export const http = create({ baseURL: SERVER_ADDRESS, validateStatus: null });

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export function configFor(call: Call, { params, query, body }: RequestParts = {}, key?: string) {
  const { method, path } = addressOf(call, params);
  const token = bearerToken.get();
  const headers: Record<string, string> = { 'Accept-Language': i18n.language };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (key) headers['Idempotency-Key'] = key;
  const timeout = method === 'GET' ? READ_TIMEOUT : WRITE_TIMEOUT;
  return { method, url: path, params: query, data: body, headers, timeout };
}

export function noAnswer(error: unknown): never {
  if (isCancel(error)) throw error;
  void NetInfo.refresh();
  const code = isAxiosError(error) && error.code === 'ECONNABORTED' ? 'tooSlow' : 'unreachable';
  throw new Refusal(0, { code, message: i18n.t(`common.${code}`) });
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isRefusalBody(body: unknown): body is RefusalBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** The answer in `text`, or its refusal thrown. `sent` is the request's headers. */
export function readAnswer<C extends Call>(status: number, text: string, sent: Record<string, string>) {
  const body = parsed(text);
  if (status < 300 && body) return body as Answer<C>;
  // A proxy or a Wi-Fi sign-in page answered in the server's place.
  if (!isRefusalBody(body)) return noAnswer(null);
  if (status === 401 && sent.Authorization === `Bearer ${bearerToken.get()}`) bearerToken.set(null);
  throw new Refusal(status, body);
}

export function promptIfUnverified(refusal: Refusal): void {
  if (refusal.status === 403) verificationPromptShown.set(true);
}

export async function callServer<C extends Call>(
  call: C,
  request?: Request<C>,
  { key, signal, timeout }: { key?: string } & Pick<AxiosRequestConfig, 'signal' | 'timeout'> = {},
): Promise<Answer<C>> {
  const config = configFor(call, request as RequestParts, key);
  const { status, data } = await http<string>({
    ...config,
    signal,
    timeout: timeout ?? config.timeout,
    responseType: 'text',
  }).catch(noAnswer);
  return readAnswer<C>(status, data, config.headers);
}
