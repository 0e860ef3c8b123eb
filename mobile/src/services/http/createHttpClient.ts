import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
