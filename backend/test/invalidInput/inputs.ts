import { listFields } from './invalidValues.ts';

const REQUEST_PARTS = {
  path: 'params',
  query: 'query',
  header: 'headers',
  json: 'body',
  multipart: 'body',
};

/** Lists the parameters, headers and body fields of an operation, except its files. */
export function listInputs({ parameters, contentType, bodySchema }) {
  const location = contentType === 'application/json' ? 'json' : 'multipart';
  const fields = listFields(bodySchema).filter(({ schema }) => schema.items?.format !== 'binary');
  return [...parameters, ...fields.map((field) => ({ ...field, in: location }))];
}

export function getInputValue(request, input) {
  return request[REQUEST_PARTS[input.in]]?.[input.name];
}

export function replaceInputValue(request, input, value) {
  const part = REQUEST_PARTS[input.in];
  return { ...request, [part]: { ...request[part], [input.name]: value } };
}
