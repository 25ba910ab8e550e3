import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';
import { runUpload } from './upload';

export type Store = Schemas['Store'];
export type StageEvent = Schemas['StageEvent'];
export type Comment = Schemas['Comment'];

export function listStores(query: QueryOf<'listStores'>): Promise<ResultOf<'listStores'>> {
  return callApi('get', '/stores', { query });
}

export function getStore(id: string): Promise<Store> {
  return callApi('get', '/stores/{id}', { pathParams: { id } });
}

export function createStore(body: BodyOf<'createStore'>, idempotencyKey: string): Promise<Store> {
  return callApi('post', '/stores', { body, idempotencyKey });
}

export function updateStore(
  id: string,
  body: BodyOf<'updateStore'>,
  idempotencyKey: string,
): Promise<Store> {
  return callApi('patch', '/stores/{id}', { pathParams: { id }, body, idempotencyKey });
}

export function listTimeline(
  id: string,
  query: QueryOf<'listTimeline'>,
): Promise<ResultOf<'listTimeline'>> {
  return callApi('get', '/stores/{id}/timeline', { pathParams: { id }, query });
}

export function createComment(
  id: string,
  body: BodyOf<'createComment'>,
  idempotencyKey: string,
): Promise<Comment> {
  return callApi('post', '/stores/{id}/comments', { pathParams: { id }, body, idempotencyKey });
}

export function changeStage(
  id: string,
  { photos, ...fields }: Omit<BodyOf<'changeStage'>, 'photos'> & { photos: Blob[] },
  idempotencyKey: string,
  onProgress: (fraction: number) => void,
): Promise<Store> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  for (const photo of photos) body.append('photos', photo);
  return runUpload(
    (config) =>
      callApi('post', '/stores/{id}/stages', { pathParams: { id }, body, idempotencyKey, config }),
    onProgress,
  );
}
