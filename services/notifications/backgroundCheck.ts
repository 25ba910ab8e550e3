// A background start does not load the root layout, which otherwise initializes i18next.
import '@/constants/translations/i18n';
import { getProfile } from '@/services/api/account';
import { listNewestUnreadNotifications } from '@/services/api/notifications';
import type { PushGateway } from '@/services/device/pushGateway';
import { restoreState } from '@/state/restoreState';
import { updateSessionUser, useSession } from '@/state/session';
import { raiseAlerts, stopAlerts } from './alerts';

async function fetchAndRaiseAlerts(pushGateway: PushGateway): Promise<void> {
  // The profile too, because alerts may have been turned off on another phone.
  const [profile, unreadPage] = await Promise.all([getProfile(), listNewestUnreadNotifications()]);
  updateSessionUser(profile);
  await raiseAlerts(pushGateway, profile.id, unreadPage);
}

/** The background task. It may run in a process that has rendered no screen. */
export async function checkNotificationsInBackground(pushGateway: PushGateway): Promise<void> {
  if (!useSession.persist.hasHydrated()) await restoreState();
  try {
    if (useSession.getState().user) await fetchAndRaiseAlerts(pushGateway);
  } finally {
    // A 401 answer to the requests above also ends the session.
    if (!useSession.getState().user) await stopAlerts(pushGateway);
  }
}
