import type { FindOptions } from 'sequelize';
import type { Actor, UserContext } from '../../context.ts';
import { User } from '../../db/models/User.ts';
import { buildSearchCondition, buildWhere } from '../../db/sql.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { createNewestFirstKeyset, findPage, mapPage, type Page } from '../../http/paging.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { ListUsersQuery, UserResponse, VisibleUserResponse } from './schemas.ts';

const USER_KEYSET = createNewestFirstKeyset('"User"', 'createdAt');
const PARTNER_INCLUDE = { association: 'partner', attributes: ['name'] };

type UserWithPreferences = UserResponse & Pick<User, 'language' | 'notificationsEnabled'>;

/** Business users list accounts only to pick a store's engineer. */
function buildUserScope(viewer: Actor): string {
  return hasPermission(viewer.role, 'user.write')
    ? 'TRUE'
    : `"User".role = 'engineer' AND "User".active`;
}

function serializeUser(user: User): UserWithPreferences {
  return { ...user.get(), partnerName: user.partner?.name ?? null };
}

export async function findUser(id: string, options: FindOptions = {}): Promise<User> {
  const user = await User.findByPk(id, options);
  if (!user) throw new NotFoundError('User', id);
  return user;
}

export async function getUser(id: string): Promise<UserWithPreferences> {
  return serializeUser(await findUser(id, { include: [PARTNER_INCLUDE] }));
}

export async function listUsers(
  context: UserContext,
  query: ListUsersQuery,
): Promise<Page<VisibleUserResponse>> {
  const canReadAccounts = hasPermission(context.user.role, 'user.write');
  const searchColumns = canReadAccounts ? ['"User".name_key', '"User".email'] : ['"User".name_key'];
  const where = buildWhere(
    [buildUserScope(context.user), buildSearchCondition(searchColumns, query.search)],
    {
      role: query.role,
      active: query.active,
    },
  );
  const page = await findPage(
    User,
    { where, include: [PARTNER_INCLUDE], keyset: USER_KEYSET },
    query,
  );
  if (canReadAccounts) return mapPage(page, serializeUser);
  return mapPage(page, ({ id, displayName, role }) => ({ id, displayName, role }));
}
