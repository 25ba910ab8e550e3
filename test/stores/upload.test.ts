import { AxiosError, CanceledError } from 'axios';
import { NetworkError } from '@/services/api/errors';
import { configureApi, REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { changeStage } from '@/services/api/stores';
import { UPLOAD_INACTIVITY_TIMEOUT_MS } from '@/services/api/upload';

beforeEach(() => jest.useFakeTimers());

/** Returns the request's axios config and a promise of the error that ends the upload. */
async function startUpload(onProgress = jest.fn()) {
  const upload = {};
  configureApi({
    adapter: (config) =>
      new Promise((_resolve, reject) => {
        Object.assign(upload, { config, reject });
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
      }),
  });
  const body = {
    direction: 'advance',
    note: 'Done',
    updatedAt: '2026-03-01T02:00:00.000Z',
    photos: [],
  };
  upload.error = changeStage('store-id', body, 'key-1', onProgress).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

it('does not time out a slow upload that makes progress', async () => {
  const { config } = await startUpload();

  for (let percent = 1; percent <= 100; percent += 1) {
    config.onUploadProgress({ progress: percent / 100 });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  }

  expect(config.timeout).toBe(0);
  expect(config.signal.aborted).toBe(false);
});

it('reports the uploaded fraction', async () => {
  const onProgress = jest.fn();
  const { config } = await startUpload(onProgress);

  config.onUploadProgress({ progress: 0.4 });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('times out an upload that never starts like any other request', async () => {
  const { error } = await startUpload();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toBeInstanceOf(NetworkError);
});

it('times out an upload that stops making progress', async () => {
  const { config, error } = await startUpload();
  config.onUploadProgress({ progress: 0.5 });

  await jest.advanceTimersByTimeAsync(UPLOAD_INACTIVITY_TIMEOUT_MS);

  expect(await error).toBeInstanceOf(NetworkError);
});

it("treats a proxy's 413 page as a refusal", async () => {
  const { config, reject, error } = await startUpload();

  reject(
    new AxiosError('413', AxiosError.ERR_BAD_REQUEST, config, null, {
      status: 413,
      data: '<html>',
    }),
  );

  expect(await error).toMatchObject({ problem: { code: 'body_too_large' } });
});
