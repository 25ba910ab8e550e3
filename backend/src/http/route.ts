import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { createServiceContext, type ServiceContext, type UserContext } from '../context.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Permission } from '../domain/permissions.ts';
import { authenticateRequest } from './authentication.ts';
import { versionBodySchema } from './fields.ts';
import { runIdempotently } from './idempotency.ts';
import { assertPermission, NotFoundError } from './problems.ts';
import { assertCurrentVersion, type VersionedRecord } from './recordVersion.ts';
import type { BodyFormat, FileResult, Route, RouteContract, RouteInput } from './routeTypes.ts';
import { validateInput } from './validation.ts';

interface PublicRouteDefinition<Params, Query, Body, Result> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handle(context: ServiceContext, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
}

interface RouteDefinition<Params, Query, Body, Result, Loaded> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  permission: Permission;
  /** Accepts an `Idempotency-Key` header. */
  idempotent?: boolean;
  /** The app calls it in the background, so it does not keep an idle session alive. */
  isPolled?: boolean;
  /** Returns the record that the path names, locked on a write, or throws `NotFoundError`. */
  load?(context: UserContext, params: Params): Promise<Loaded>;
  handle(
    context: UserContext,
    input: RouteInput<Params, Query, Body> & { record: Loaded },
  ): Promise<NoInfer<Result>>;
}

export function createJsonFormat(limit: string): BodyFormat {
  return { contentType: 'application/json', parser: express.json({ limit }) };
}

export const DEFAULT_BODY_FORMAT = createJsonFormat('256kb');

async function readBody(
  contract: RouteContract,
  request: Request,
  response: Response,
): Promise<void> {
  if (contract.body) {
    await promisify((contract.bodyFormat ?? DEFAULT_BODY_FORMAT).parser)(request, response);
  }
}

function parsePart<Output>(schema: z.ZodType<Output> | undefined, input: unknown = {}): Output {
  // Without a schema, Output is inferred as unknown and the handler cannot use the value.
  return schema ? validateInput(schema, input) : (undefined as Output);
}

/** A malformed `id` names no record, so it is a 404 like an unknown one. */
function parseParams<Params>(schema: z.ZodType<Params> | undefined, request: Request): Params {
  const issues = schema?.safeParse(request.params).error?.issues ?? [];
  if (issues.some(({ path }) => path[0] === 'id')) {
    throw new NotFoundError('Record', String(request.params.id));
  }
  return parsePart(schema, request.params);
}

function serializeResult(contract: RouteContract, result: unknown): unknown {
  return contract.response ? contract.response.parse(result) : result;
}

async function sendResult(
  contract: RouteContract,
  response: Response,
  result: unknown,
): Promise<void> {
  response.set('Cache-Control', 'no-store');
  if (contract.fileContentType) {
    const { stream, fileName } = result as FileResult;
    if (fileName) response.attachment(fileName);
    await pipeline(stream, response.type(contract.fileContentType));
  } else if (contract.response) {
    response.status(contract.status ?? 200).json(result);
  } else {
    response.status(204).end();
  }
}

/** Defines a route that needs no token. Its handler opens its own transactions. */
export function definePublicRoute<Params, Query, Body, Result>(
  definition: PublicRouteDefinition<Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    async execute(dependencies, request, response): Promise<void> {
      await readBody(definition, request, response);
      const result = await definition.handle(createServiceContext(dependencies), {
        params: parseParams(definition.params, request),
        query: parsePart(definition.query, request.query),
        body: parsePart(definition.body, request.body),
        request,
      });
      await sendResult(definition, response, serializeResult(definition, result));
    },
  };
}

/**
 * Defines a route for signed-in users. Its checks run in this order: token (401), role (403),
 * `load` (404), fields (422), idempotent repeat, `updatedAt` (409), and the handler's business
 * rules. Every method but GET runs in one transaction.
 */
export function defineRoute<
  Params,
  Query,
  Body,
  Result,
  Loaded extends VersionedRecord | undefined = undefined,
>(definition: RouteDefinition<Params, Query, Body, Result, Loaded>): Route {
  async function processRequest(context: UserContext, request: Request): Promise<unknown> {
    const params = parseParams(definition.params, request);
    const record = (await definition.load?.(context, params)) as Loaded;
    const query = parsePart(definition.query, request.query);
    const body = parsePart(definition.body, request.body);

    async function runHandler(): Promise<unknown> {
      const version = record && body && versionBodySchema.safeParse(body).data;
      if (version) assertCurrentVersion(record, version.updatedAt);
      const result = await definition.handle(context, { params, query, body, record, request });
      return serializeResult(definition, result);
    }

    return definition.idempotent
      ? runIdempotently(context, request, { query, body }, runHandler)
      : runHandler();
  }

  return {
    ...definition,
    async execute(dependencies, request, response): Promise<void> {
      const context = await authenticateRequest(
        createServiceContext(dependencies),
        request,
        definition,
      );
      assertPermission(context.user, definition.permission);
      await readBody(definition, request, response);
      const pendingResult =
        definition.method === 'get'
          ? processRequest(context, request)
          : runInTransaction(() => processRequest(context, request));
      const result = await pendingResult.finally(() =>
        definition.bodyFormat?.deleteFiles?.(dependencies, request),
      );
      await sendResult(definition, response, result);
    },
  };
}
