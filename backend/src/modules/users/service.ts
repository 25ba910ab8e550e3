import { Op } from 'sequelize';
import type { ServiceContext } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import { Partner } from '../../db/models/Partner.ts';
import { User } from '../../db/models/User.ts';
import type { Role } from '../../domain/enums.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { findReference } from '../../http/references.ts';
import { createAuditedRecord, updateAuditedRecord } from '../audit/writer.ts';
import { revokeUserSessions } from '../auth/sessions.ts';
import { revokeSignInCode } from '../auth/signInCodes.ts';
import { sendInvitation } from './invitation.ts';
import { getUser } from './queries.ts';
import type {
  CreateUserBody,
  InvitedUserResponse,
  UpdateUserBody,
  UserResponse,
} from './schemas.ts';

async function assertEmailUnused(email: string): Promise<void> {
  await acquireAdvisoryLock(`email ${email}`);
  if (await User.findOne({ where: { email } })) {
    throw new BusinessRuleError('duplicate_email', `email ${email} already has an account`, {
      field: 'email',
    });
  }
}

/** Returns the `partnerId` to store: required for the partner role, and null for every other. */
async function resolvePartnerId(
  role: Role,
  partnerId: string | null | undefined,
): Promise<string | null> {
  if (role !== 'partner') return null;
  if (!partnerId) {
    throw new BusinessRuleError('required', 'partnerId is required for the role partner', {
      field: 'partnerId',
    });
  }
  return (await findReference(Partner, 'partnerId', partnerId)).id;
}

async function assertOtherAdministratorExists(user: User): Promise<void> {
  // Without the lock, two administrators could disable each other at the same time.
  await acquireAdvisoryLock('administrators');
  if (!(await User.findOne({ where: { role: 'admin', active: true, id: { [Op.ne]: user.id } } }))) {
    throw new BusinessRuleError(
      'last_administrator',
      `User ${user.id} is the last active administrator`,
    );
  }
}

function isActiveAdministrator({
  role,
  active,
}: Pick<User, 'role'> & { active: boolean }): boolean {
  return role === 'admin' && active;
}

export async function createUser(context: ServiceContext, body: CreateUserBody): Promise<User> {
  await assertEmailUnused(body.email);
  const partnerId = await resolvePartnerId(body.role, body.partnerId);
  return createAuditedRecord(context, User, { ...body, partnerId });
}

export async function inviteUser(
  context: ServiceContext,
  body: CreateUserBody,
): Promise<InvitedUserResponse> {
  const user = await createUser(context, body);
  return { ...(await getUser(user.id)), invitationSent: await sendInvitation(context, user) };
}

export async function updateUser(
  context: ServiceContext,
  user: User,
  body: UpdateUserBody,
): Promise<UserResponse> {
  const updatedUser = { ...user.get(), ...body };
  const isEmailChanged = updatedUser.email !== user.email;
  if (isEmailChanged) await assertEmailUnused(updatedUser.email);
  if (isActiveAdministrator(user) && !isActiveAdministrator(updatedUser)) {
    await assertOtherAdministratorExists(user);
  }
  const partnerId = await resolvePartnerId(updatedUser.role, updatedUser.partnerId);

  await updateAuditedRecord(context, user, { ...body, partnerId });
  if (isEmailChanged || !user.active) {
    await revokeUserSessions(user.id);
    await revokeSignInCode(user.id);
  }
  return getUser(user.id);
}
