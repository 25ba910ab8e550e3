import type { UserContext } from '../../context.ts';
import { StageEvent } from '../../db/models/StageEvent.ts';
import type { Store } from '../../db/models/Store.ts';
import {
  createNewestFirstKeyset,
  createPage,
  findPage,
  mapPage,
  type Page,
  type PageQuery,
} from '../../http/paging.ts';
import { listComments } from './comments.ts';
import type { CommentResponse, StageEventResponse } from './schemas.ts';

type TimelineItem = StageEventResponse | CommentResponse;

const STAGE_EVENT_KEYSET = createNewestFirstKeyset('"StageEvent"', 'at');

export async function listStageEvents(
  store: Store,
  query: PageQuery,
): Promise<Page<StageEventResponse>> {
  const include = [{ association: 'actor', attributes: ['displayName'] }];
  const where = { storeId: store.id };
  const page = await findPage(StageEvent, { where, include, keyset: STAGE_EVENT_KEYSET }, query);
  return mapPage(page, (event) => ({
    ...event.get(),
    type: 'stage_event',
    photoPaths: event.photoIds.map((id) => `/photos/${id}`),
    actorName: event.actor.displayName,
  }));
}

function compareNewestFirst(left: TimelineItem, right: TimelineItem): number {
  return right.at.getTime() - left.at.getTime() || (left.id < right.id ? 1 : -1);
}

/** Merges the stage events and the comments. Both sort by `(at, id)`, so they share a cursor. */
export async function listTimeline(
  context: UserContext,
  store: Store,
  query: PageQuery,
): Promise<Page<TimelineItem>> {
  const lookaheadQuery = { ...query, limit: query.limit + 1 };
  const [events, comments] = await Promise.all([
    listStageEvents(store, lookaheadQuery),
    listComments(context, store, lookaheadQuery),
  ]);
  const items = [...events.items, ...comments.items].sort(compareNewestFirst);
  return createPage(items, STAGE_EVENT_KEYSET, query.limit);
}
