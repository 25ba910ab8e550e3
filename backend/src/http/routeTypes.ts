import type { Readable } from 'node:stream';
import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../context.ts';
import type { Permission } from '../domain/permissions.ts';

export interface BodyFormat {
  contentType: string;
  /** Middleware that sets `request.body`. It runs after authentication and the role check. */
  parser: RequestHandler;
  /** Deletes the files of a parsed request. It runs after the transaction, whatever its outcome. */
  deleteFiles?(dependencies: Dependencies, request: Request): Promise<void>;
}

/** The result of a route that declares `fileContentType`. */
export interface FileResult {
  stream: Readable;
  /** Sends the file as an attachment with this name. */
  fileName?: string;
}

/** The part of a route that the OpenAPI document describes. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to JSON of at most 256 KB. */
  bodyFormat?: BodyFormat;
  /** Strips undeclared fields from the result. Without it or `fileContentType`, the status is 204. */
  response?: z.ZodType<unknown, Result>;
  fileContentType?: string;
  status?: 200 | 201;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
}

export interface Route extends RouteContract {
  /** Undefined on a route that needs no token. */
  permission?: Permission;
  idempotent?: boolean;
  execute(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}
