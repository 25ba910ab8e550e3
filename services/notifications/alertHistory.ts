import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import type { Notification, NotificationPage } from '@/services/api/notifications';

const MAX_STORED_ID_COUNT = 200;

// IDs rather than the newest time alone: a slow transaction can commit an older notification later.
const historySchema = z.object({
  claimedIds: z.array(z.string()),
  /** Notifications up to this time count as claimed, including those beyond the fetched page. */
  claimedUntil: z.string(),
});
type AlertHistory = z.output<typeof historySchema>;

let lastClaim: Promise<unknown> = Promise.resolve();

async function readHistory(storageKey: string): Promise<AlertHistory> {
  const historyJson = await AsyncStorage.getItem(storageKey);
  try {
    return historySchema.parse(JSON.parse(historyJson ?? ''));
  } catch {
    return { claimedIds: [], claimedUntil: '' };
  }
}

async function updateHistory(storageKey: string, page: NotificationPage): Promise<Notification[]> {
  const history = await readHistory(storageKey);
  const newNotifications = page.items.filter(
    ({ id, at }) => at > history.claimedUntil && !history.claimedIds.includes(id),
  );
  if (newNotifications.length === 0) return [];

  const newIds = newNotifications.map(({ id }) => id);
  history.claimedIds = [...newIds, ...history.claimedIds].slice(0, MAX_STORED_ID_COUNT);
  const oldestAt = page.items.at(-1)?.at ?? '';
  if (page.nextCursor && oldestAt > history.claimedUntil) history.claimedUntil = oldestAt;
  await AsyncStorage.setItem(storageKey, JSON.stringify(history));
  return newNotifications;
}

/**
 * Returns the notifications of `unreadPage` that no earlier call on this phone has returned. Calls
 * run in sequence, because the background task can overlap the foreground poll.
 */
export function claimNewNotifications(
  userId: string,
  unreadPage: NotificationPage,
): Promise<Notification[]> {
  const claim = Promise.allSettled([lastClaim]).then(() =>
    updateHistory(`pactbook.alertHistory.${userId}`, unreadPage),
  );
  lastClaim = claim;
  return claim;
}
