import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** `status` is undefined and `code` is 'NETWORK' when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

function convertError({ response, message }) {
  if (!response) return new ApiError({ code: 'NETWORK', message });
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'UNKNOWN',
    message: response.data?.message ?? message,
  });
}

/** Returns an axios instance that resolves to response bodies and rejects with ApiError. */
export function createApiClient({ apiUrl, httpAdapter }, { token, onUnauthorized } = {}) {
  const api = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  api.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = convertError(axiosError);
      if (error.status === 401) onUnauthorized?.();
      throw error;
    },
  );
  return api;
}

/**
 * @template {keyof import('./schema').operations} Operation
 * @typedef {import('./schema').operations[Operation]['requestBody']['content']['application/json']} RequestBody
 */

/**
 * @template {keyof import('./schema').operations} Operation
 * @typedef {Promise<import('./schema').operations[Operation]['responses'][200]['content']['application/json']>} ResponseBody
 */
