import { callApi } from './httpClient';
import type { BodyOf, ResultOf, Schemas } from './types';

export type Profile = Schemas['Profile'];

export function requestSignInCode(body: BodyOf<'requestSignInCode'>): Promise<void> {
  return callApi('post', '/auth/code', { body });
}

export function verifySignInCode(
  body: BodyOf<'verifySignInCode'>,
): Promise<ResultOf<'verifySignInCode'>> {
  return callApi('post', '/auth/verify', { body });
}

export function revokeSession(): Promise<void> {
  return callApi('post', '/auth/sign-out');
}

export function getProfile(): Promise<Profile> {
  return callApi('get', '/me');
}

export function updateProfile(body: BodyOf<'updateProfile'>): Promise<Profile> {
  return callApi('patch', '/me', { body });
}
