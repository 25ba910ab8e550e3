import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { OPERATIONS, sendRequest } from '../access/operations.ts';
import { PHOTO } from '../access/records.ts';
import { preparePermittedRequest } from '../access/validRequests.ts';
import { setUpTestServer } from '../support/server.ts';

setUpTestServer();

const ROUTE = 'POST /stores/{id}/stages';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_START = '--b\r\nContent-Disposition: form-data';
const PNG = await sharp(PHOTO).png().toBuffer();
const WEBP = await sharp(PHOTO).webp().toBuffer();

let user;
let request;

beforeEach(async () => {
  ({ user, request } = await preparePermittedRequest(ROUTE));
});

function sendRawBody(contentType, text) {
  return sendRequest(user, ROUTE, { params: request.params }).type(contentType).send(text);
}

it('covers every multipart route in openapi.json', () => {
  const operations = OPERATIONS.filter(({ contentType }) => contentType === 'multipart/form-data');

  expect(operations).toMatchObject([{ route: ROUTE }]);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a text file', Buffer.from('not an image')],
  ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a JPEG truncated in its header', PHOTO.subarray(0, 20)],
  ['a JPEG truncated in its pixel data', PHOTO.subarray(0, -10)],
  ['a truncated PNG', PNG.subarray(0, -30)],
  ['a truncated WebP', WEBP.subarray(0, -10)],
])('refuses %s after a valid photo', async (_description, file) => {
  const response = await sendRequest(user, ROUTE, { ...request, photos: [PHOTO, file] });

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'photos' }] });
});

it('refuses ten photos', async () => {
  const response = await sendRequest(user, ROUTE, { ...request, photos: Array(10).fill(PHOTO) });

  expect(response.body).toMatchObject({ status: 422, params: { limit: 9 } });
});

it('refuses a photo above 15 MB', async () => {
  const photos = [Buffer.alloc(15 * 1024 * 1024 + 1)];

  const response = await sendRequest(user, ROUTE, { ...request, photos });

  expect(response.body).toMatchObject({ status: 413, params: { limit: 15 } });
});

it('refuses a note above the size limit of a multipart field', async () => {
  const body = { ...request.body, note: 'x'.repeat(300_000) };

  const response = await sendRequest(user, ROUTE, { ...request, body });

  expect(response.body).toMatchObject({ status: 422, params: { limit: 2_000 } });
});

it('refuses a field in an unknown charset', async () => {
  const text = `${PART_START}; name="note"\r\nContent-Type: text/plain; charset=x\r\n\r\nx\r\n--b--`;

  const response = await sendRawBody(MULTIPART_TYPE, text);

  expect(response.clientError).toBe(true);
});

it.each([
  ['is JSON', 'application/json', '{}'],
  ['declares no boundary', 'multipart/form-data', '--b--'],
  ['has no boundary', MULTIPART_TYPE, 'text'],
  ['ends in a field', MULTIPART_TYPE, `${PART_START}; name="note"\r\n\r\nVisited`],
  ['ends in a file', MULTIPART_TYPE, `${PART_START}; name="photos"; filename="a"\r\n\r\nx`],
  ['has a malformed part header', MULTIPART_TYPE, '--b\r\nno colon\r\n\r\nx\r\n--b--'],
  ['has a part without a name', MULTIPART_TYPE, `${PART_START}\r\n\r\nx\r\n--b--`],
  ['has a nested field name', MULTIPART_TYPE, `${PART_START}; name="note[a]"\r\n\r\nx\r\n--b--`],
  [
    'has a file in a text field',
    MULTIPART_TYPE,
    `${PART_START}; name="note"; filename="a"\r\n\r\nx\r\n--b--`,
  ],
])('answers 400 to a body that %s', async (_description, contentType, text) => {
  const response = await sendRawBody(contentType, text);

  expect(response.status).toBe(400);
});
