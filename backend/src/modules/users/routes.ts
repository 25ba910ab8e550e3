import { WRITE_LOCK } from '../../db/transaction.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { findUser, getUser, listUsers } from './queries.ts';
import {
  createUserBodySchema,
  invitedUserSchema,
  listUsersQuerySchema,
  updateUserBodySchema,
  userPageSchema,
  userSchema,
} from './schemas.ts';
import { inviteUser, updateUser } from './service.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/users',
    operationId: 'listUsers',
    summary: 'List users, newest first; a business user gets only the names of active engineers',
    permission: 'user.pick',
    query: listUsersQuerySchema,
    response: userPageSchema,
    handle: (context, { query }) => listUsers(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/users',
    operationId: 'inviteUser',
    summary: 'Create an account and mail an invitation',
    permission: 'user.write',
    idempotent: true,
    body: createUserBodySchema,
    status: 201,
    response: invitedUserSchema,
    handle: (context, { body }) => inviteUser(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id',
    operationId: 'getUser',
    summary: 'Get a user',
    permission: 'user.write',
    params: idParamsSchema,
    response: userSchema,
    handle: (_context, { params }) => getUser(params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/users/:id',
    operationId: 'updateUser',
    summary: 'Edit, disable or enable an account',
    permission: 'user.write',
    params: idParamsSchema,
    body: updateUserBodySchema,
    response: userSchema,
    load: (_context, { id }) => findUser(id, { lock: WRITE_LOCK }),
    handle: (context, { record, body }) => updateUser(context, record, body),
  }),
];
