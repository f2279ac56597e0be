import { AxiosError, create, isAxiosError } from 'axios';
import type { z } from 'zod';
import { CatalogueError, type FailureKind } from '../types';

const BASE_URL = 'https://api.themoviedb.org/3';
const TIMEOUT_MS = 8000;

const FAILURES: Record<number, FailureKind> = {
  401: 'unauthorised',
  403: 'unreachable',
  404: 'notFound',
  429: 'rateLimited',
  511: 'intercepted',
};

export interface Question {
  path: string;
  params: Record<string, string | number | boolean>;
}

export async function request<Answer extends z.ZodTypeAny>(
  token: string,
  { path, params }: Question,
  schema: Answer,
  signal?: AbortSignal,
): Promise<z.output<Answer>> {
  const client = create({
    baseURL: BASE_URL,
    headers: { Authorization: `Bearer ${token}` },
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const { data } = await client
    .get<unknown>(path, { params, signal })
    .catch(explain);

  // axios hands over whatever is not JSON as text.
  if (typeof data === 'string') throw new CatalogueError('intercepted');
  const answer = schema.safeParse(data);
  if (!answer.success) throw new CatalogueError('server');
  return answer.data;
}

/** axios's own error holds the token, so it never travels further than this. */
function explain(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (error.code === AxiosError.ERR_CANCELED) throw new Error('Cancelled');
  if (error.code === AxiosError.ETIMEDOUT) throw new CatalogueError('timeout');
  if (!error.response?.status) throw new CatalogueError('unreachable');
  throw new CatalogueError(FAILURES[error.response.status] ?? 'server');
}
