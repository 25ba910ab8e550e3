import type { Role } from '@domain/enums';
import type { IconName } from '@/components/ui/Icon';

/** The screens in `app/(app)/(tabs)/`, each with its icon. */
export const TAB_ICONS = {
  overview: 'git-network',
  clients: 'business',
  stores: 'storefront',
  contracts: 'document-text',
  reconciliation: 'swap-horizontal',
  bills: 'receipt',
  shares: 'pie-chart',
  reports: 'bar-chart',
  notifications: 'notifications',
  users: 'people',
  partners: 'briefcase',
  menu: 'menu',
} as const satisfies Record<string, IconName>;
export type TabName = keyof typeof TAB_ICONS;

interface RoleNavigation {
  /** The tab bar. The first tab is the role's home. */
  tabs: [TabName, ...TabName[]];
  /** Screens that open from Menu. */
  menuItems: TabName[];
}

export const ROLE_NAVIGATION: Record<Role, RoleNavigation> = {
  admin: {
    tabs: ['overview', 'contracts', 'reconciliation', 'reports', 'menu'],
    menuItems: ['notifications', 'clients', 'stores', 'bills', 'users', 'partners'],
  },
  business: {
    tabs: ['overview', 'stores', 'contracts', 'notifications', 'menu'],
    menuItems: ['clients'],
  },
  finance: {
    tabs: ['reconciliation', 'bills', 'reports', 'notifications', 'menu'],
    menuItems: ['contracts'],
  },
  engineer: { tabs: ['stores', 'notifications', 'menu'], menuItems: [] },
  partner: { tabs: ['overview', 'shares', 'notifications', 'menu'], menuItems: [] },
};

export function getTabTitleKey(name: TabName, role: Role): `common.tabs.${TabName | 'myStores'}` {
  return name === 'stores' && role === 'engineer' ? 'common.tabs.myStores' : `common.tabs.${name}`;
}
