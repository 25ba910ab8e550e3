import axios, { isAxiosError, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import { markOffline, markSynced } from '@/state/connectivity';
import { endSession, useSession } from '@/state/session';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { OperationBody, OperationQuery, OperationResult, Problem } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;
/** A timeout covers the whole download, and a large export takes longer than other requests. */
export const EXPORT_TIMEOUT_MS = 120_000;

// The XHR adapter, because fetch rejects React Native's `{ uri }` multipart parts.
const httpClient = axios.create({ adapter: 'xhr', timeout: REQUEST_TIMEOUT_MS });

interface RequestOptions<Operation> {
  pathParams?: Record<string, string>;
  query?: OperationQuery<Operation>;
  body?: OperationBody<Operation> | FormData;
  idempotencyKey?: string;
  config?: Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress'>;
}

/** Called by the entry point before the first request. */
export function configureApi(defaults: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): void {
  Object.assign(httpClient.defaults, defaults);
}

function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns what a native image view needs to fetch `path` as the signed-in user. */
export function buildAuthorizedSource(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return {
    uri: httpClient.getUri({ url: path }),
    headers: buildAuthorizationHeaders(useSession.getState().token),
  };
}

function handleFailure(error: unknown, token: string | null): never {
  if (!isAxiosError<Problem | undefined>(error)) throw error;
  const problem = error.response?.data;
  // A proxy's size limit is a refusal: as a network failure, the upload would be retried forever.
  if (!problem?.code && error.response?.status === 413) {
    throw new ApiError({
      status: 413,
      code: 'body_too_large',
      title: 'Content Too Large',
      detail: error.message,
    });
  }
  // An answer that is not a problem comes from a proxy that cannot reach the server.
  if (!problem?.code) {
    markOffline();
    throw new NetworkError(error.message);
  }
  // A late answer to an earlier session's request must not end the current session.
  if (problem.status === 401 && token === useSession.getState().token) endSession('expired');
  throw new ApiError(problem);
}

export async function callApi<
  Path extends keyof paths,
  Method extends 'get' | 'post' | 'put' | 'patch' | 'delete',
>(
  method: Method,
  path: Path,
  {
    pathParams = {},
    query,
    body,
    idempotencyKey,
    config,
  }: RequestOptions<paths[Path][Method]> = {},
): Promise<OperationResult<paths[Path][Method]>> {
  const { token } = useSession.getState();
  const response = await httpClient
    .request({
      ...config,
      method,
      url: path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
        encodeURIComponent(String(pathParams[name])),
      ),
      params: query,
      data: body,
      headers: { ...buildAuthorizationHeaders(token), 'Idempotency-Key': idempotencyKey },
    })
    .catch((error: unknown) => handleFailure(error, token));
  markSynced();
  // A slow export must not open its share sheet for whoever uses the phone after a sign-out.
  if (method === 'get' && token !== useSession.getState().token) {
    const detail = `The session that requested ${path} has ended`;
    throw new ApiError({ status: 401, code: 'unauthenticated', title: 'Unauthorized', detail });
  }
  return response.data;
}
