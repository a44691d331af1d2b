import { startFakeServer } from '../../../dev/fakeServer/startFakeServer';
import { createApi } from '../../../src/services/createApi';
import { createHeadlessPlatform } from '../../support/createHeadlessPlatform';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.close());

const createSignedInApi = axiosConfig => {
  const { token } = server.seedAccount();
  return createApi({
    platform: createHeadlessPlatform({ apiUrl: server.url }),
    getToken: () => token,
    axiosConfig,
  });
};

test('requests time out after 15 seconds', async () => {
  const adapter = jest.fn(async () => ({ status: 200, headers: {}, data: {} }));

  await createSignedInApi({ adapter }).getCompany();

  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

test('a slow reply rejects with a timeout that can be retried', async () => {
  server.overrideRoute('GET /company', { delayMs: 60_000 });

  await expect(
    createSignedInApi({ timeout: 10 }).getCompany(),
  ).rejects.toMatchObject({ kind: 'timeout', isRetryable: true });
});

test('a 422 rejects with its field errors', async () => {
  await expect(
    createSignedInApi().updateCompany({ taxRatePct: 31 }),
  ).rejects.toMatchObject({
    kind: 'refused',
    errors: [{ field: 'taxRatePct', message: 'Enter 30 or less.' }],
  });
});

test('a media URL resolves against the server’s address', () => {
  expect(createSignedInApi().resolveUrl('/media/logo.png')).toBe(
    `${server.url}/media/logo.png`,
  );
});
