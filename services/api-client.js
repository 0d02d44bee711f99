import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request. `code` is the server's error code, or "unreachable" without one. */
class ApiError extends Error {
  constructor(cause) {
    super(cause.message, { cause });
    /** @type {Partial<import('./api-types').components['schemas']['ApiError']>} */
    const body = cause.response?.data ?? {};
    this.code = body.code ?? 'unreachable';
    this.remainingTries = body.remainingTries;
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

/** Throws for text that is not JSON, such as a Wi-Fi login page, which axios would pass on. */
function parseBody(body) {
  return typeof body === 'string' && body !== '' ? JSON.parse(body) : body;
}

/** With a `token`, requests are authenticated and a 401 calls `onUnauthorized`. */
export function createApiClient(apiUrl, { token, onUnauthorized } = {}) {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transformResponse: parseBody,
  });
  client.interceptors.response.use(undefined, (error) => {
    if (error.response?.status === 401) onUnauthorized?.();
    throw new ApiError(error);
  });
  return client;
}
