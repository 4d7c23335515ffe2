import { create as createAxios, isCancel } from 'axios';

import { API_URL, REQUEST_TIMEOUT_MS } from '../constants/api';
import { noteAnswer, noteSilence } from '../stores/connection.store';
import { keepTokens, readStoredTokens, useSessionStore } from '../stores/session.store';
import { endSession } from './localData';

/** Carries the server's `error` fields. With no answer, `code` is `timeout` or `offline`. */
export class ApiError extends Error {
  constructor(details, status) {
    super(details.code);
    Object.assign(this, details, { status });
  }

  /** False when the request may or may not have taken effect. */
  get isRefusal() {
    return this.status < 500;
  }
}

/** Resolves to the body of the answer, and rejects with an ApiError. */
export const http = createAxios({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

const currentTokens = () => useSessionStore.getState().tokens;
const needsSession = ({ url }) => !url.startsWith('/v1/auth/');
const serverTimeOf = ({ headers }) => Number(headers['x-server-time']);

let renewal = null;

async function renewTokens() {
  const held = currentTokens();
  // Another tab of the same browser may have rotated them already.
  const { refreshToken } = (await readStoredTokens()) ?? held;
  try {
    const renewed = await http.post('/v1/auth/refresh', { refreshToken });
    if (currentTokens() === held) await keepTokens(renewed);
  } catch (error) {
    if (error.status === 401 && currentTokens() === held) await endSession();
    throw error;
  }
}

async function retryWithNewToken(request) {
  // Requests that fail together share one renewal, and a latecomer finds it done.
  if (request.sentWith === currentTokens().accessToken) {
    await (renewal ??= renewTokens().finally(() => (renewal = null)));
  }
  return http.request({ ...request, isRetry: true });
}

async function explainFailure(failure) {
  if (isCancel(failure)) throw failure;
  const { response, config: request } = failure;

  // A page from a proxy or a Wi-Fi portal is not an answer from our API.
  if (!response?.data?.error?.code) {
    noteSilence(request.sentAt);
    // By the clock, since Android reports a timeout as any other network error.
    const isLate = Date.now() - request.sentAt >= REQUEST_TIMEOUT_MS;
    throw new ApiError({ code: isLate ? 'timeout' : 'offline' });
  }

  noteAnswer(serverTimeOf(response));
  if (response.status === 401 && needsSession(request) && currentTokens()) {
    if (!request.isRetry) return retryWithNewToken(request);
    await endSession();
  }
  throw new ApiError(response.data.error, response.status);
}

http.interceptors.request.use((request) => {
  request.sentAt = Date.now();
  request.sentWith = needsSession(request) ? currentTokens()?.accessToken : undefined;
  if (request.sentWith) request.headers.Authorization = `Bearer ${request.sentWith}`;
  return request;
});

http.interceptors.response.use((response) => {
  if (String(response.headers['content-type']).includes('text/html')) {
    return explainFailure({ response, config: response.config });
  }
  noteAnswer(serverTimeOf(response));
  return response.data;
}, explainFailure);

export const withRequestKey = (key) => ({ headers: { 'Idempotency-Key': key } });
