import { idParamsSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createComment, listComments } from './comments.ts';
import { openPhoto } from './photos.ts';
import { PHOTO_UPLOAD_FORMAT } from './photoUpload.ts';
import { findStore, lockStore } from './queries.ts';
import {
  changeStageBodySchema,
  commentPageSchema,
  commentSchema,
  createCommentBodySchema,
  stageEventPageSchema,
  storeSchema,
  timelinePageSchema,
} from './schemas.ts';
import { changeStage } from './stageChanges.ts';
import { listStageEvents, listTimeline } from './timeline.ts';

export const timelineRoutes = [
  defineRoute({
    method: 'post',
    path: '/stores/:id/stages',
    operationId: 'changeStage',
    summary: 'Advance a store by one stage, or return it by one',
    permission: 'store.changeStage',
    idempotent: true,
    params: idParamsSchema,
    body: changeStageBodySchema,
    bodyFormat: PHOTO_UPLOAD_FORMAT,
    response: storeSchema,
    load: (context, { id }) => lockStore(context, id),
    handle: (context, { record, body }) => changeStage(context, record, body),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:id/stages',
    operationId: 'listStageEvents',
    summary: "List a store's stage events, newest first",
    permission: 'store.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: stageEventPageSchema,
    load: (context, { id }) => findStore(context, id),
    handle: (_context, { record, query }) => listStageEvents(record, query),
  }),
  defineRoute({
    method: 'post',
    path: '/stores/:id/comments',
    operationId: 'createComment',
    summary: 'Comment on a store',
    permission: 'store.comment',
    idempotent: true,
    params: idParamsSchema,
    body: createCommentBodySchema,
    status: 201,
    response: commentSchema,
    load: (context, { id }) => lockStore(context, id),
    handle: (context, { record, body }) => createComment(context, record, body.body),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:id/comments',
    operationId: 'listComments',
    summary: "List a store's comments, newest first",
    permission: 'store.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: commentPageSchema,
    load: (context, { id }) => findStore(context, id),
    handle: (context, { record, query }) => listComments(context, record, query),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:id/timeline',
    operationId: 'listTimeline',
    summary: "List a store's stage events and comments together, newest first",
    permission: 'store.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: timelinePageSchema,
    load: (context, { id }) => findStore(context, id),
    handle: (context, { record, query }) => listTimeline(context, record, query),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id',
    operationId: 'getPhoto',
    summary: 'Get a photo of a stage event',
    permission: 'store.read',
    params: idParamsSchema,
    fileContentType: 'image/jpeg',
    handle: (context, { params }) => openPhoto(context, params.id, 'full'),
  }),
  defineRoute({
    method: 'get',
    path: '/photos/:id/thumbnail',
    operationId: 'getPhotoThumbnail',
    summary: "Get a photo's square thumbnail",
    permission: 'store.read',
    params: idParamsSchema,
    fileContentType: 'image/jpeg',
    handle: (context, { params }) => openPhoto(context, params.id, 'thumbnail'),
  }),
];
