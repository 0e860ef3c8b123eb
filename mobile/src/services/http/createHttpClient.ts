import { create, type AxiosInstance } from 'axios';

const HTTP_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: HTTP_TIMEOUT_MS });
}
