import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDaysToDate } from '../../src/domain/calendar.ts';
import { getActingRole, LAST_STAGE, type StageDirection } from '../../src/domain/stages.ts';
import { createComment } from '../../src/modules/stores/comments.ts';
import { UploadedPhoto } from '../../src/modules/stores/photoUpload.ts';
import { createStore, updateStore } from '../../src/modules/stores/service.ts';
import { changeStage } from '../../src/modules/stores/stageChanges.ts';
import { createUserEvent, findPartnerOfUser, findUser } from './accounts.ts';
import { drawPhoto, type PhotoSubject } from './photos.ts';
import { findClientByName, findStoreByName } from './records.ts';
import { getRelativeDate, type TimelineEvent } from './timeline.ts';
import type { SampleClient, SampleStore } from './types.ts';

const DAYS_PER_STAGE = 4;

interface StageChange {
  fromStage: number;
  direction?: StageDirection;
  note: string;
  photoSubject?: PhotoSubject;
}

const ADVANCES: StageChange[] = [
  { fromStage: 1, note: '已与店长约好勘察时间。' },
  { fromStage: 2, note: '已到店勘察，门头和设备位置已拍照。', photoSubject: 'storefront' },
  { fromStage: 3, note: '现场具备安装条件，需新增一路电源。' },
  { fromStage: 4, note: '勘察报告已提交，预计施工两天。' },
  { fromStage: 5, note: '客户已确认方案和报价。' },
  { fromStage: 6, note: '设备已到货，安排闭店后进场。' },
  { fromStage: 7, note: '安装调试完成，店长已签字验收。', photoSubject: 'cabinet' },
];

function listStageChanges({ stage = LAST_STAGE, returnReason }: SampleStore): StageChange[] {
  if (!returnReason) return ADVANCES.filter(({ fromStage }) => fromStage < stage);
  return [
    ...ADVANCES.filter(({ fromStage }) => fromStage <= stage),
    { fromStage: stage + 1, direction: 'return', note: returnReason },
  ];
}

function getLastStageChangeDate(today: string, { stage, contract }: SampleStore): string {
  return contract && !stage
    ? getRelativeDate(today, contract.startMonthOffset - 1, 26)
    : addDaysToDate(today, -2);
}

async function writeUpload(directory: string, image: Buffer): Promise<UploadedPhoto> {
  const contentHash = hash('sha256', image);
  const temporaryPath = path.join(directory, contentHash);
  await writeFile(temporaryPath, image);
  return new UploadedPhoto(temporaryPath, contentHash);
}

export function listStoreEvents(
  today: string,
  client: SampleClient,
  store: SampleStore,
  temporaryDirectory: string,
): TimelineEvent[] {
  const { name, address, comments = [] } = store;
  const changes = listStageChanges(store);
  const creationDate = addDaysToDate(
    getLastStageChangeDate(today, store),
    -changes.length * DAYS_PER_STAGE,
  );
  const yesterday = addDaysToDate(today, -1);

  const creation = createUserEvent(creationDate, client.owner, async (context) =>
    createStore(context, {
      name,
      address,
      clientId: (await findClientByName(client.name)).id,
      engineerId: (await findUser(client.engineer)).id,
      partnerId: client.partnerUser && (await findPartnerOfUser(client.partnerUser)).id,
    }),
  );
  const stageEvents = changes.map(
    ({ fromStage, direction = 'advance', note, photoSubject }, index) => {
      const date = addDaysToDate(creationDate, (index + 1) * DAYS_PER_STAGE);
      const login = getActingRole(fromStage) === 'engineer' ? client.engineer : client.owner;
      return createUserEvent(date, login, async (context) => {
        const record = await findStoreByName(name);
        const photos = photoSubject
          ? [await writeUpload(temporaryDirectory, await drawPhoto(photoSubject, name))]
          : [];
        await changeStage(context, record, {
          direction,
          note,
          photos,
          updatedAt: record.updatedAt.toISOString(),
        });
      });
    },
  );
  const commentEvents = comments.map(([author, body]) =>
    createUserEvent(yesterday, author, async (context) =>
      createComment(context, await findStoreByName(name), body),
    ),
  );
  const archiving = createUserEvent(yesterday, client.owner, async (context) => {
    const record = await findStoreByName(name);
    await updateStore(context, record, {
      archived: true,
      updatedAt: record.updatedAt.toISOString(),
    });
  });
  return [creation, ...stageEvents, ...commentEvents, ...(store.isArchived ? [archiving] : [])];
}
