import { AxiosError, type AxiosInstance } from 'axios';

import { createHttpClient } from 'services/http/createHttpClient';
import type { ApiError, ErrorCode } from 'types/domain';

export interface FakeRequest {
  /** For example "POST /routes/generate". */
  endpoint: string;
  body: any;
  params: any;
  accessToken: string | undefined;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export interface FakeServer {
  httpClient: AxiosInstance;
  isReachable: boolean;
  setHandler(endpoint: string, handler: Handler): void;
  getRequests(endpoint: string): FakeRequest[];
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details?: ApiError['details'],
): FakeResponse {
  return { status, data: { code, message: code, details } };
}

/** The real axios client over scripted responses. An endpoint without a handler is unreachable. */
export function createFakeServer(): FakeServer {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];
  const server: FakeServer = {
    httpClient: createHttpClient('http://127.0.0.1'),
    isReachable: true,
    setHandler: (endpoint, handler) => void handlers.set(endpoint, handler),
    getRequests: (endpoint) =>
      requests.filter((request) => request.endpoint === endpoint),
  };

  server.httpClient.defaults.adapter = async (config) => {
    const request: FakeRequest = {
      endpoint: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      accessToken: config.headers.Authorization?.toString().split(' ')[1],
    };
    requests.push(request);
    const handler = handlers.get(request.endpoint);
    if (!server.isReachable || !handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {
      data = '',
      status = data ? 200 : 204,
      headers = {},
    } = await handler(request);
    const response = { status, data, config, statusText: '', headers };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  };
  return server;
}
