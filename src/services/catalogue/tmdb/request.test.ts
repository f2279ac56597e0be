import { inspect } from 'node:util';
import { AxiosError } from 'axios';
import { BRITISH, tmdbAnswering, tmdbReplying } from '@test/tmdb';
import { CatalogueError } from '../types';

const failureOf = (reply: Parameters<typeof tmdbReplying>[0]) =>
  tmdbReplying(reply)
    .tmdb.list('popular', 1, BRITISH)
    .catch((error: unknown) => error);

it('sends the token as a bearer, and waits 8 seconds at most', async () => {
  const { tmdb, sent } = tmdbAnswering({ results: [] });
  await tmdb.list('popular', 1, BRITISH);
  expect(sent).toMatchObject([
    {
      baseURL: 'https://api.themoviedb.org/3',
      headers: { Authorization: 'Bearer secret-token' },
      timeout: 8000,
    },
  ]);
});

it.each([
  [401, { status_code: 7 }, 'unauthorised'],
  [403, 'Blocked on this network', 'unreachable'],
  [404, { status_code: 34 }, 'notFound'],
  [422, { errors: ['query must be provided'] }, 'server'],
  [429, { status_code: 25 }, 'rateLimited'],
  [502, '<h1>Bad gateway</h1>', 'server'],
  [200, '<h1>Sign in to Wi-Fi</h1>', 'intercepted'],
  [200, { success: false }, 'server'],
])('takes HTTP %i with %j for %s', async (status, body, kind) => {
  expect(await failureOf(() => ({ status, body }))).toMatchObject({ kind });
});

it.each([
  [AxiosError.ERR_NETWORK, 'unreachable'],
  [AxiosError.ETIMEDOUT, 'timeout'],
])('takes %s for %s, and leaves the token out', async (code, kind) => {
  const failure = await failureOf(sent => {
    throw new AxiosError('', code, sent);
  });
  expect(failure).toMatchObject({ kind });
  expect(inspect(failure, { depth: null })).not.toContain('secret-token');
});

it('does not take a cancelled request for a failure of the catalogue', async () => {
  const controller = new AbortController();
  controller.abort();
  const { tmdb } = tmdbAnswering({ results: [] });
  await expect(
    tmdb.list('popular', 1, { ...BRITISH, signal: controller.signal }),
  ).rejects.not.toBeInstanceOf(CatalogueError);
});
