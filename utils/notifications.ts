import type { Href } from 'expo-router';
import type { Notification } from '@/services/api/notifications';

const MAX_BADGE_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Returns the screen that a notification opens, if it has a target that this release knows. */
export function getTargetHref({
  targetType,
  targetId,
  targetParams,
}: Pick<Notification, 'targetType' | 'targetId' | 'targetParams'>): Href | undefined {
  switch (targetType) {
    case 'bill':
      return `/bills/${targetId}`;
    case 'store':
      return `/stores/${targetId}`;
    case 'contract':
      return `/contracts/${targetId}`;
    case 'bill_list':
      return { pathname: '/bills/list', params: { ...targetParams } };
    case 'statement':
      return { pathname: '/statements', params: { ...targetParams } };
    default:
      return undefined;
  }
}
