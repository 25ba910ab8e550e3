import type { UserContext } from '../../context.ts';
import { Client } from '../../db/models/Client.ts';
import type { NotificationTranslations } from '../../db/models/Notification.ts';
import type { Language } from '../../domain/enums.ts';
import { STAGE_NAMES } from '../../domain/stageNames.ts';
import { getActingRole, type Stage, type StageDirection } from '../../domain/stages.ts';
import { notifyUsers } from '../notifications/writer.ts';
import type { StoreResponse } from './schemas.ts';

const DIRECTION_TITLES: Record<StageDirection, Record<Language, string>> = {
  advance: { en: 'Store advanced', zh: '门店进入新阶段' },
  return: { en: 'Store returned', zh: '门店阶段被退回' },
};

/** A user who hands over to nobody, or to themselves, causes no notification. */
async function notifyHandover(
  context: UserContext,
  storeId: string,
  recipientId: string | null,
  translations: NotificationTranslations,
): Promise<void> {
  if (!recipientId || recipientId === context.user.id) return;
  await notifyUsers(
    context,
    { userIds: [recipientId] },
    { type: 'system', targetType: 'store', targetId: storeId, translations },
  );
}

async function findNextActorId(store: StoreResponse): Promise<string | null> {
  if (getActingRole(store.stage) === 'engineer') return store.engineerId;
  const client = await Client.findByPk(store.clientId, { rejectOnEmpty: true });
  return client.ownerId;
}

export function notifyStoreAssigned(
  context: UserContext,
  { id, name, clientName, engineerId }: StoreResponse,
): Promise<void> {
  return notifyHandover(context, id, engineerId, {
    en: {
      title: 'Store assigned to you',
      body: `You are the engineer for ${name} (${clientName}).`,
    },
    zh: { title: '有门店指派给您', body: `您已被指派为${name}（${clientName}）的工程师。` },
  });
}

export async function notifyStageReached(
  context: UserContext,
  store: StoreResponse,
  direction: StageDirection,
): Promise<void> {
  const { id, name, clientName } = store;
  const title = DIRECTION_TITLES[direction];
  const stageName = STAGE_NAMES[store.stage as Stage];
  await notifyHandover(context, id, await findNextActorId(store), {
    en: { title: title.en, body: `${name} (${clientName}) is now at “${stageName.en}”.` },
    zh: { title: title.zh, body: `${name}（${clientName}）现处于“${stageName.zh}”阶段。` },
  });
}
