import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentUser } from '@/context/CurrentUserContext';
import {
  listNewestUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  sendSystemMessage,
  type Notification,
  type NotificationPage,
} from '@/services/api/notifications';
import type { QueryOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useWrite, type WriteOf } from './useWrite';

const NOTIFICATIONS_KEY = ['notifications'];
const LIST_KEY = [...NOTIFICATIONS_KEY, 'list'];
const UNREAD_KEY = [...NOTIFICATIONS_KEY, 'unread'];

export const POLL_INTERVAL_MS = 60_000;

/** The server writes the text in the profile's language, so a change of language must refetch. */
function useUnreadQueryKey(): QueryKey {
  return [...UNREAD_KEY, useCurrentUser().language];
}

export function useNotificationList(
  query: QueryOf<'listNotifications'>,
): PagedQuery<NotificationPage> {
  return usePagedQuery([...LIST_KEY, query], (cursor) => listNotifications({ ...query, cursor }));
}

export function useUnreadCount(): number {
  return useRecordQuery(useUnreadQueryKey(), listNewestUnreadNotifications).data?.unreadCount ?? 0;
}

/**
 * Keeps the badge and the lists current: on an interval, on return to the foreground, and when a
 * push message arrives. Returns the newest unread notifications.
 */
export function useNotificationPolling(): NotificationPage | undefined {
  const queryClient = useQueryClient();
  const { pushGateway } = useAdapters();
  const { data: unreadPage } = useQuery({
    queryKey: useUnreadQueryKey(),
    queryFn: listNewestUnreadNotifications,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  useEffect(
    () => pushGateway.onMessage(() => void queryClient.invalidateQueries({ queryKey: UNREAD_KEY })),
    [pushGateway, queryClient],
  );

  // `unreadPage` keeps its identity until its content changes.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: LIST_KEY }, { cancelRefetch: false });
  }, [unreadPage, queryClient]);

  return unreadPage;
}

/** While the app is offline, the request waits for the connection to return. */
export function useMarkNotificationRead(): UseMutationResult<Notification, Error, string> {
  const queryClient = useQueryClient();
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: markNotificationRead,
    onSettled: (_notification, _error, id) =>
      Promise.allSettled([
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
        pushGateway.dismissMessage(id),
      ]),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () =>
      Promise.allSettled([
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
        pushGateway.dismissAllMessages(),
      ]),
  });
}

export function useSendSystemMessage(): WriteOf<'sendSystemMessage'> {
  return useWrite(sendSystemMessage);
}
