import enCommon from './en/common.json';
import enAccount from './en/account.json';
import enHistory from './en/history.json';
import enOverview from './en/overview.json';
import enClients from './en/clients.json';
import enUsers from './en/users.json';
import enPartners from './en/partners.json';
import enStores from './en/stores.json';
import enContracts from './en/contracts.json';
import enBills from './en/bills.json';
import enPeriods from './en/periods.json';
import enStatements from './en/statements.json';
import enReports from './en/reports.json';
import enNotifications from './en/notifications.json';
import enBalances from './en/balances.json';
import enAppLock from './en/appLock.json';
import zhCommon from './zh/common.json';
import zhAccount from './zh/account.json';
import zhHistory from './zh/history.json';
import zhOverview from './zh/overview.json';
import zhClients from './zh/clients.json';
import zhUsers from './zh/users.json';
import zhPartners from './zh/partners.json';
import zhStores from './zh/stores.json';
import zhContracts from './zh/contracts.json';
import zhBills from './zh/bills.json';
import zhPeriods from './zh/periods.json';
import zhStatements from './zh/statements.json';
import zhReports from './zh/reports.json';
import zhNotifications from './zh/notifications.json';
import zhBalances from './zh/balances.json';
import zhAppLock from './zh/appLock.json';

export const en = {
  common: enCommon,
  account: enAccount,
  history: enHistory,
  overview: enOverview,
  clients: enClients,
  users: enUsers,
  partners: enPartners,
  stores: enStores,
  contracts: enContracts,
  bills: enBills,
  periods: enPeriods,
  statements: enStatements,
  reports: enReports,
  notifications: enNotifications,
  balances: enBalances,
  appLock: enAppLock,
  errors: {
    ...enCommon.errors,
    ...enAccount.errors,
    ...enClients.errors,
    ...enUsers.errors,
    ...enStores.errors,
    ...enContracts.errors,
    ...enBills.errors,
    ...enPeriods.errors,
    ...enStatements.errors,
  },
};

export const zh = {
  common: zhCommon,
  account: zhAccount,
  history: zhHistory,
  overview: zhOverview,
  clients: zhClients,
  users: zhUsers,
  partners: zhPartners,
  stores: zhStores,
  contracts: zhContracts,
  bills: zhBills,
  periods: zhPeriods,
  statements: zhStatements,
  reports: zhReports,
  notifications: zhNotifications,
  balances: zhBalances,
  appLock: zhAppLock,
  errors: {
    ...zhCommon.errors,
    ...zhAccount.errors,
    ...zhClients.errors,
    ...zhUsers.errors,
    ...zhStores.errors,
    ...zhContracts.errors,
    ...zhBills.errors,
    ...zhPeriods.errors,
    ...zhStatements.errors,
  },
};
