import type { ServiceContext, UserContext } from '../../context.ts';
import { DeviceToken } from '../../db/models/DeviceToken.ts';
import { User } from '../../db/models/User.ts';
import { getUser } from '../users/queries.ts';
import type { DeviceTokenBody, ProfileResponse, UpdateProfileBody } from './schemas.ts';

export async function getProfile(
  { config }: ServiceContext,
  userId: string,
): Promise<ProfileResponse> {
  const { companyName, currency, timeZone } = config;
  return { ...(await getUser(userId)), companyName, currency, timeZone };
}

/** Preferences are not business data: they change neither `updatedAt` nor the audit history. */
export async function updateProfile(
  context: UserContext,
  preferences: UpdateProfileBody,
): Promise<ProfileResponse> {
  await User.update(preferences, { where: { id: context.user.id } });
  return getProfile(context, context.user.id);
}

/** A token identifies one phone, so it moves to the user who registered it last. */
export async function registerDeviceToken(
  context: UserContext,
  body: DeviceTokenBody,
): Promise<void> {
  await DeviceToken.upsert({ ...body, userId: context.user.id, updatedAt: context.now });
}
