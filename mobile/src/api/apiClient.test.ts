import { createTestServices } from 'test/createTestServices';
import { buildTokens, buildUser } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { createApiClient, SessionExpiredError } from './apiClient';
import { createApiFailure } from './apiFailure';

const ME = { method: 'GET', url: '/me' };

/** A client whose access token has expired; the server accepts only the refreshed one. */
async function createExpiredClient() {
  const services = createTestServices();
  const { server } = services;
  server.setHandler('GET /me', ({ accessToken }) =>
    accessToken === 'access-2'
      ? { data: buildUser() }
      : createErrorResponse(401, 'unauthorized'),
  );
  server.setHandler('POST /auth/refresh', () => ({ data: buildTokens('2') }));
  const client = createApiClient(services);
  await client.storeTokens(buildTokens('1'));
  return { client, server, services };
}

it('times a request out after 10 seconds', () => {
  expect(createTestServices().httpClient.defaults.timeout).toBe(10_000);
});

it('repeats a rejected request with the refreshed token', async () => {
  const { client } = await createExpiredClient();

  await expect(client.sendRequest(ME)).resolves.toEqual(buildUser());
});

it('shares one refresh between concurrent requests', async () => {
  const { client, server } = await createExpiredClient();

  await Promise.all([1, 2, 3].map(() => client.sendRequest(ME)));

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('restores the refreshed tokens after a relaunch', async () => {
  const { client, services } = await createExpiredClient();
  await client.sendRequest(ME);
  const relaunchedClient = createApiClient(services);

  await relaunchedClient.restoreTokens();

  expect(relaunchedClient.getTokens()).toEqual(buildTokens('2'));
});

it('keeps the refresh token out of the unencrypted storage', async () => {
  const { services } = await createExpiredClient();

  expect([...services.settingsStorage.values.values()]).toEqual(['access-1']);
});

it('expires the session when the refresh token is rejected', async () => {
  const { client, server } = await createExpiredClient();
  server.setHandler('POST /auth/refresh', () =>
    createErrorResponse(401, 'unauthorized'),
  );

  await expect(client.sendRequest(ME)).rejects.toThrow(SessionExpiredError);
});

it('expires the session when the refreshed token is rejected too', async () => {
  const { client, server } = await createExpiredClient();
  server.setHandler('POST /auth/refresh', () => ({ data: buildTokens('3') }));

  await expect(client.sendRequest(ME)).rejects.toThrow(SessionExpiredError);
});

it('keeps the session when the refresh finds no network', async () => {
  const { client, server } = await createExpiredClient();
  server.setHandler('GET /me', () => {
    server.isReachable = false;
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(client.sendRequest(ME)).rejects.toThrow('Network Error');
});

it('never repeats a request with the tokens of a later sign-in', async () => {
  const { client, server } = await createExpiredClient();
  const request = client.sendRequest(ME);

  await client.storeTokens(buildTokens('other-user'));
  await request;

  expect(server.getRequests('GET /me').map((sent) => sent.accessToken)).toEqual(
    ['access-1', 'access-2'],
  );
});

it('stores no tokens from a refresh that ends after sign-out', async () => {
  const { client, services } = await createExpiredClient();
  const request = client.sendRequest(ME);

  await client.clearTokens();
  await request;

  expect(services.secureStorage.values.size).toBe(0);
});

it.each([
  [200, '<html>Log in to the Wi-Fi</html>'],
  [200, ''],
  [401, '<html>Proxy login</html>'],
  [404, '<html>Not found</html>'],
  [511, '<html>Log in to the Wi-Fi</html>'],
])(
  'treats status %d with the body "%s" as no connection',
  async (status, data) => {
    const { client, server } = await createExpiredClient();
    server.setHandler('GET /me', () => ({ status, data }));

    const failure = await client.sendRequest(ME).catch(createApiFailure);

    expect(failure).toEqual({ code: 'no_connection', status: null });
  },
);

it('keeps the tokens when a refresh is answered with HTML', async () => {
  const { client, server } = await createExpiredClient();
  server.setHandler('POST /auth/refresh', () => ({ data: '<html></html>' }));

  await expect(client.sendRequest(ME)).rejects.toThrow();

  expect(client.getTokens()).toEqual(buildTokens('1'));
});
