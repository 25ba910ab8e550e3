import type { UseQueryResult } from '@tanstack/react-query';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { getUser, inviteUser, listUsers, updateUser, type User } from '@/services/api/users';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type WriteOf } from './useWrite';

function getUserKey({ id }: { id: string }): string[] {
  return ['users', id];
}

export function useUserList(query: QueryOf<'listUsers'>): PagedQuery<ResultOf<'listUsers'>> {
  return usePagedQuery(['users', 'list', query], (cursor) => listUsers({ ...query, cursor }));
}

export function useUser(id: string): UseQueryResult<User> {
  return useRecordQuery(getUserKey({ id }), () => getUser(id));
}

export function useInviteUser(): WriteOf<'inviteUser'> {
  return useWrite(inviteUser, getUserKey);
}

export function useUpdateUser(user: User): WriteOf<'updateUser'> {
  return useRecordWrite(user, updateUser, getUserKey);
}
