import { type RefusalBody, SECOND } from '@nightlife/core';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

import { API_URL } from '@/device/apiUrl';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

import { endSession } from './session';

const PATIENCE = 15 * SECOND;

/** Every failed request, with a message fit to show. `status` is missing when nothing answered. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  /** The same request would be refused again. */
  get isFinal(): boolean {
    return this.status !== undefined && this.status < 500 && this.status !== 429;
  }
}

export const http = axios.create({ baseURL: API_URL, timeout: PATIENCE });

function toApiError({ response, code }: AxiosError<Partial<RefusalBody> | undefined>): ApiError {
  if (!response) {
    return code === 'ERR_NETWORK'
      ? new ApiError('unreachable', 'You are offline, or the server cannot be reached.')
      : new ApiError('timeout', 'The server is taking too long to answer.');
  }
  const refusal = response.data?.error;
  const message =
    Object.values(refusal?.fields ?? {})[0] ??
    refusal?.message ??
    'Something went wrong on our side.';
  return new ApiError(refusal?.code ?? 'server_error', message, response.status, refusal?.fields);
}

/** The one place where slow, unreachable and refused requests are told apart. */
export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { token } = useSession.getState();
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    const { data } = await http.request<Answer>({ ...config, headers });
    useConnection.setState({ offline: false });
    return data;
  } catch (cause) {
    const error = toApiError(cause as Parameters<typeof toApiError>[0]);
    if (error.code !== 'timeout') useConnection.setState({ offline: error.code === 'unreachable' });
    // A late answer to an earlier account's request must not sign this one out.
    if (error.status === 401 && token === useSession.getState().token) await endSession();
    throw error;
  }
}

export const get = <Answer>(url: string, params?: object): Promise<Answer> =>
  request({ url, params });

export const post = <Answer>(url: string, data: object = {}): Promise<Answer> =>
  request({ method: 'POST', url, data });

/** Times out when it stalls, not when it is merely long. */
export function upload<Answer>(
  config: AxiosRequestConfig,
  onProgress?: (share: number) => void,
): Promise<Answer> {
  const stall = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => stall.abort(), PATIENCE);
  let timer = watch();
  return request<Answer>({
    ...config,
    timeout: 0,
    signal: stall.signal,
    onUploadProgress: ({ progress = 0 }) => {
      clearTimeout(timer);
      timer = watch();
      onProgress?.(progress);
    },
  }).finally(() => clearTimeout(timer));
}
