import {
  AxiosError,
  create,
  HttpStatusCode,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

const HTTP_TIMEOUT_MS = 10_000;

/** The API answers with a JSON object, or 204. A reverse proxy's own errors have no body. */
function isApiResponse({ status, data }: AxiosResponse): boolean {
  if (typeof data === 'object' && data !== null) return true;
  const allowsEmptyBody =
    status === HttpStatusCode.NoContent || status >= HttpStatusCode.BadRequest;
  return allowsEmptyBody && !data;
}

function requireApiResponse(response: AxiosResponse): AxiosResponse {
  if (isApiResponse(response)) return response;
  throw new AxiosError(
    `The response with status ${response.status} is not from the API`,
    AxiosError.ERR_NETWORK,
    response.config,
  );
}

/** A response from anything but the API, such as a captive portal, fails as a network error. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = create({ baseURL: apiUrl, timeout: HTTP_TIMEOUT_MS });
  client.interceptors.response.use(requireApiResponse, (error: unknown) => {
    if (isAxiosError(error) && error.response)
      requireApiResponse(error.response);
    throw error;
  });
  return client;
}
