import { callApi } from './httpClient';
import type { BodyOf, QueryOf, ResultOf, Schemas } from './types';

export type User = Schemas['User'];
export type VisibleUser = Schemas['VisibleUser'];

export function listUsers(query: QueryOf<'listUsers'>): Promise<ResultOf<'listUsers'>> {
  return callApi('get', '/users', { query });
}

export function getUser(id: string): Promise<User> {
  return callApi('get', '/users/{id}', { pathParams: { id } });
}

export function inviteUser(
  body: BodyOf<'inviteUser'>,
  idempotencyKey: string,
): Promise<ResultOf<'inviteUser'>> {
  return callApi('post', '/users', { body, idempotencyKey });
}

export function updateUser(id: string, body: BodyOf<'updateUser'>): Promise<User> {
  return callApi('patch', '/users/{id}', { pathParams: { id }, body });
}
