import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request. `code` is the server's error code, or "unreachable" without one. */
export class ApiError extends Error {
  constructor(cause) {
    super(cause.message, { cause });
    const { status, headers, data } = cause.response ?? {};
    this.status = status;
    /** @type {import('./api-types').components['schemas']['ApiError'] | undefined} */
    this.body = data;
    this.code = data?.code ?? 'unreachable';
    this.retryAfterSeconds = Number(headers?.['retry-after']) || null;
  }
}

export function createApiClient(apiUrl) {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A reply that is not JSON, such as a Wi-Fi login page, is a failure.
    responseType: 'text',
    transformResponse: (body) =>
      typeof body === 'string' && body !== '' ? JSON.parse(body) : body,
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(new ApiError(error)));
  return client;
}
