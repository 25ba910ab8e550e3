import type { ServiceContext, UserContext } from '../../src/context.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { User } from '../../src/db/models/User.ts';
import { createAuditedRecord } from '../../src/modules/audit/writer.ts';
import { createUser, updateUser } from '../../src/modules/users/service.ts';
import { OperatorError } from '../../src/operatorError.ts';
import type { TimelineEvent } from './timeline.ts';
import type { Role } from '../../src/domain/enums.ts';

const EMPLOYEES = [
  { login: 'liu.yang', displayName: '刘洋', role: 'business' },
  { login: 'grace.lin', displayName: 'Grace Lin', role: 'finance' },
  { login: 'chen.hao', displayName: '陈浩', role: 'engineer' },
  { login: 'sun.jie', displayName: '孙杰', role: 'engineer' },
] as const;

const PARTNER_USERS = [
  {
    login: 'wu.min',
    displayName: '吴敏',
    partner: { name: '苏州汇泽商务咨询', contactPhone: '051265000012', defaultSharePct: 30 },
  },
  {
    login: 'zheng.kai',
    displayName: '郑凯',
    partner: { name: '杭州远帆渠道服务', contactPhone: '057185000034', defaultSharePct: 17.5 },
  },
] as const;

/** The local part of an account's e-mail address. That of a test login is its role. */
export type Login =
  Role | (typeof EMPLOYEES)[number]['login'] | (typeof PARTNER_USERS)[number]['login'];

function getEmail(login: Login): string {
  return `${login}@example.com`;
}

export async function findUser(login: Login): Promise<User> {
  const user = await User.findOne({ where: { email: getEmail(login) } });
  if (!user) throw new OperatorError(`The sample company requires the account ${getEmail(login)}.`);
  return user;
}

export async function findPartnerOfUser(login: Login): Promise<Partner> {
  const { partnerId } = await findUser(login);
  if (!partnerId) throw new OperatorError(`The account ${getEmail(login)} has no partnerId.`);
  return Partner.findByPk(partnerId, { rejectOnEmpty: true });
}

export function createUserEvent(
  date: string,
  login: Login,
  run: (context: UserContext) => Promise<unknown>,
): TimelineEvent {
  return { date, run: async (context) => run({ ...context, user: await findUser(login) }) };
}

/** Adds the accounts besides the test logins. One of them is disabled. */
export async function createAccounts(context: ServiceContext): Promise<void> {
  for (const { login, displayName, role } of EMPLOYEES) {
    await createUser(context, { email: getEmail(login), displayName, role });
  }
  for (const { login, displayName, partner } of PARTNER_USERS) {
    const { id: partnerId } = await createAuditedRecord(context, Partner, partner);
    await createUser(context, { email: getEmail(login), displayName, role: 'partner', partnerId });
  }
  const formerEmployee = await findUser('sun.jie');
  await updateUser(context, formerEmployee, {
    active: false,
    updatedAt: formerEmployee.updatedAt.toISOString(),
  });
}
