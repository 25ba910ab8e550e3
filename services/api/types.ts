import type { components, operations } from './schema';

export type Schemas = components['schemas'];
export type Problem = Schemas['Problem'];
export type ErrorCode = Schemas['ErrorCode'];
export type OperationId = keyof operations;

type Content<Body> = { content: Record<string, Body> };

export type OperationQuery<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? Query
  : never;
export type OperationBody<Operation> = Operation extends { requestBody: Content<infer Body> }
  ? Body
  : never;
export type OperationResult<Operation> = Operation extends {
  responses: { 200: Content<infer Result> } | { 201: Content<infer Result> };
}
  ? Result
  : void;

export type QueryOf<Id extends OperationId> = OperationQuery<operations[Id]>;
export type BodyOf<Id extends OperationId> = OperationBody<operations[Id]>;
export type ResultOf<Id extends OperationId> = OperationResult<operations[Id]>;
