import type { RefusalBody } from '@portal/contract';
import axios from 'axios';
import i18next from 'i18next';
import { TIMEOUT_MS } from '../config/network';
import { currentLocale } from '../i18n/i18n';
import { takeEarlyReply } from '../platform/early-reply';
import { serverUrl } from '../platform/server-url';
import { noteReach } from './network';

export interface ApiRequest {
  /** Relative to `/api`. */
  url: string;
  method?: 'GET' | 'POST' | 'PATCH' | 'PUT';
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  responseType?: 'arraybuffer' | 'text';
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** For the few calls that are known to take longer than the usual 15 seconds. */
  timeoutMs?: number;
}

/** `status` is 0 when no reply came. `message` is always fit to show. */
export interface ApiError extends RefusalBody {
  status: number;
}

export type Outcome = { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'message' in error;
}

function authHeaders(token: string | undefined): Record<string, string> {
  return {
    'Accept-Language': currentLocale(),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

export function offlineError(): ApiError {
  return { status: 0, code: 'offline', message: i18next.t('error.offline') };
}

/** A refusal is JSON even when the caller asked for a file. A proxy's error page is not. */
function refusalIn(data: unknown): RefusalBody | undefined {
  try {
    let body = data;
    if (body instanceof ArrayBuffer) body = new TextDecoder().decode(body);
    const refusal = (typeof body === 'string' ? JSON.parse(body) : body) as RefusalBody;
    return refusal.code && refusal.message ? refusal : undefined;
  } catch {
    return undefined;
  }
}

interface Reply {
  status: number;
  data: unknown;
  headers?: Record<string, unknown>;
}

function outcomeOf({ status, data, headers = {} }: Reply, wantsJson: boolean): Outcome {
  // A captive portal answers 200 with a page of its own.
  const foreign = wantsJson ? typeof data !== 'object' : /html/i.test(`${headers['content-type']}`);
  if (status < 300) return foreign ? { error: offlineError() } : { data };
  const refusal = refusalIn(data) ?? { code: 'server', message: i18next.t('error.server') };
  return { error: { ...refusal, status } };
}

/** The timeout starts again at each sign of progress, so a slow upload can finish. */
async function exchange(request: ApiRequest, token: string | undefined): Promise<Outcome> {
  const { url, headers, onProgress, timeoutMs = TIMEOUT_MS, ...rest } = request;
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => abort.abort(), timeoutMs);
  };
  restartTimer();
  try {
    const early = await takeEarlyReply(url, token);
    if (early) return outcomeOf(early, true);
    const response = await axios.request({
      ...rest,
      url: `${serverUrl}/api${url}`,
      adapter: 'xhr',
      headers: { ...authHeaders(token), ...headers },
      signal: abort.signal,
      validateStatus: null,
      onDownloadProgress: restartTimer,
      onUploadProgress: ({ progress }) => {
        restartTimer();
        onProgress?.(progress ?? 0);
      },
    });
    return outcomeOf(response, !request.responseType);
  } catch {
    return { error: offlineError() };
  } finally {
    clearTimeout(timer);
  }
}

/** Never throws. */
export async function send(request: ApiRequest, token: string | undefined): Promise<Outcome> {
  const outcome = await exchange(request, token);
  noteReach(outcome.error?.status !== 0);
  return outcome;
}
