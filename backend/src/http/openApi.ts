import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { listPermittedRoles } from '../domain/permissions.ts';
import { ERROR_CODES } from '../modules/errorCodes.ts';
import { idempotencyHeadersSchema } from './idempotency.ts';
import { DEFAULT_BODY_FORMAT } from './route.ts';
import type { Route } from './routeTypes.ts';

const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: 'ErrorCode' });
const errorParamsSchema = z.record(z.string(), z.union([z.string(), z.number()])).optional();

const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    detail: z.string(),
    code: errorCodeSchema,
    params: errorParamsSchema,
    errors: z
      .array(z.object({ field: z.string(), code: errorCodeSchema, params: errorParamsSchema }))
      .optional(),
  })
  .meta({ id: 'Problem' });

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.fileContentType) {
    const schema = { type: 'string', format: 'binary' } as const;
    return { 200: { description: 'The file', content: { [route.fileContentType]: { schema } } } };
  }
  if (!route.response) return { 204: { description: 'Success' } };
  const content = { 'application/json': { schema: route.response } };
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  const { contentType } = route.bodyFormat ?? DEFAULT_BODY_FORMAT;
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    description: route.permission && `Roles: ${listPermittedRoles(route.permission).join(', ')}.`,
    security: route.permission ? [{ bearerToken: [] }] : [],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      headers: route.idempotent ? idempotencyHeadersSchema : undefined,
      body: route.body && { required: true, content: { [contentType]: { schema: route.body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'An RFC 9457 problem',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pactbook API', version: '1.0.0' },
  });
}
