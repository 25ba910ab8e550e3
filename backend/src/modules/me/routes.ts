import { defineRoute } from '../../http/route.ts';
import { deviceTokenBodySchema, profileSchema, updateProfileBodySchema } from './schemas.ts';
import { getProfile, registerDeviceToken, updateProfile } from './service.ts';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: "Get the signed-in user and the company's settings",
    permission: 'account.use',
    isPolled: true,
    response: profileSchema,
    handle: (context) => getProfile(context, context.user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Change the signed-in user's preferences",
    permission: 'account.use',
    body: updateProfileBodySchema,
    response: profileSchema,
    handle: (context, { body }) => updateProfile(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/device-token',
    operationId: 'registerDeviceToken',
    summary: "Store the phone's push token",
    permission: 'account.use',
    body: deviceTokenBodySchema,
    handle: (context, { body }) => registerDeviceToken(context, body),
  }),
];
