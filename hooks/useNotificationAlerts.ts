import { router, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { raiseAlerts, registerDevice, stopAlerts } from '@/services/notifications/alerts';
import { SUMMARY_MESSAGE_ID, type PushMessage } from '@/services/notifications/pushMessage';
import { useSession } from '@/state/session';
import { getTargetHref } from '@/utils/notifications';
import { useMarkNotificationRead, useNotificationPolling } from './useNotifications';

/** Alerts are best effort: whatever fails, the in-app list has every notification. */
function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}

/** Follows the Settings toggle and the session. Returns whether the permission prompt has closed. */
function useAlertSetup(): boolean {
  const { pushGateway } = useAdapters();
  const { notificationsEnabled } = useCurrentUser();
  const [isPermissionResolved, setIsPermissionResolved] = useState(false);

  useEffect(() => {
    async function requestPermissionAndRegister(): Promise<void> {
      const isGranted = await pushGateway.requestPermission();
      setIsPermissionResolved(true);
      if (isGranted) await registerDevice(pushGateway);
    }
    if (notificationsEnabled) {
      // Also without permission, which the user may grant later in the system's settings.
      ignoreFailure(pushGateway.setBackgroundTaskEnabled(true));
      ignoreFailure(requestPermissionAndRegister());
    } else {
      ignoreFailure(stopAlerts(pushGateway));
    }
  }, [pushGateway, notificationsEnabled]);

  // Not on unmount: Android also unmounts the screens of a user who stays signed in.
  useEffect(
    () =>
      useSession.subscribe(({ user }) => {
        if (!user) ignoreFailure(stopAlerts(pushGateway));
      }),
    [pushGateway],
  );

  return isPermissionResolved;
}

function openMessage(message: PushMessage): void {
  const href = getTargetHref(message);
  if (href) {
    router.push(href);
    return;
  }
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/notifications');
}

function useAlertPress(): void {
  const { pushGateway } = useAdapters();
  const userId = useCurrentUser().id;
  const { mutate: markRead } = useMarkNotificationRead();
  // The redirect to the home screen would replace a screen that was opened before it.
  const segments = useSegments();
  const hasRedirectedHome = segments[0] === '(app)' && segments.length > 1;

  useEffect(() => {
    if (!hasRedirectedHome) return;
    return pushGateway.onMessagePress((message) => {
      if (message.userId !== userId) return;
      if (message.id !== SUMMARY_MESSAGE_ID) markRead(message.id);
      openMessage(message);
    });
  }, [pushGateway, userId, markRead, hasRedirectedHome]);
}

/** Raises a phone alert for each new notification, and opens the record of a pressed alert. */
export function useNotificationAlerts(): void {
  const { pushGateway } = useAdapters();
  const { id: userId, notificationsEnabled } = useCurrentUser();
  const unreadPage = useNotificationPolling();
  const isPermissionResolved = useAlertSetup();
  useAlertPress();

  const isAwaitingPermission = notificationsEnabled && !isPermissionResolved;
  useEffect(() => {
    if (!unreadPage || isAwaitingPermission) return;
    ignoreFailure(raiseAlerts(pushGateway, userId, unreadPage));
  }, [pushGateway, userId, unreadPage, isAwaitingPermission]);
}
