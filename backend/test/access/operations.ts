import { readFileSync } from 'node:fs';
import { requestAs } from '../support/server.ts';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation of openapi.json. `route` is its method and path, such as `GET /bills/{id}`. */
export const OPERATIONS = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { parameters = [], requestBody }]) => {
    const [contentType] = Object.keys(requestBody?.content ?? {});
    const bodySchema = requestBody?.content[contentType].schema;
    const route = `${method.toUpperCase()} ${path}`;
    return { route, method, path, parameters, contentType, bodySchema };
  }),
);

export function getOperation(route) {
  return OPERATIONS.find((operation) => operation.route === route);
}

/** An array becomes one entry per element, and an undefined value none. */
function listTextEntries(values) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((element) => [name, String(element)]));
}

/** Builds the request for `route`. Without `user` it has no token. `params` are not URL-encoded. */
export function sendRequest(
  user,
  route,
  { params = {}, query = {}, headers = {}, body, photos = [] } = {},
) {
  const { method, path, contentType } = getOperation(route);
  const agent = requestAs(user);
  const request = agent[method](path.replace(/{(\w+)}/g, (_match, name) => params[name]))
    .query(new URLSearchParams(listTextEntries(query)).toString())
    .set(headers);
  if (body === undefined) return request;
  if (contentType === 'application/json') return request.send(body);

  for (const [name, value] of listTextEntries(body)) request.field(name, value);
  for (const photo of photos) request.attach('photos', photo, 'photo.jpg');
  return request;
}
