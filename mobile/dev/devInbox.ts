import type { AxiosInstance } from 'axios';

import type { SessionTokens } from 'types/domain';

/** The latest sign-in code that the dev backend sent to `email`. */
export async function fetchInboxCode(
  httpClient: AxiosInstance,
  email: string,
): Promise<string> {
  const { data } = await httpClient.get<{ code: string }>('/dev/inbox', {
    params: { email },
  });
  return data.code;
}

/** Runs the whole e-mail sign-in for `email`, reading the code from the dev inbox. */
export async function fetchTokens(
  httpClient: AxiosInstance,
  email: string,
): Promise<SessionTokens> {
  await httpClient.post('/auth/code', { email });
  const code = await fetchInboxCode(httpClient, email);
  const { data } = await httpClient.post<SessionTokens>('/auth/verify', {
    email,
    code,
  });
  return data;
}
