import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the API's error code, or null when `error` does not hold a response of the API. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return isAxiosError<ErrorResponse | null>(error) ? (error.response?.data?.code ?? null) : null;
}
