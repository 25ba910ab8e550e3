import type { AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from './httpClient';

/** Progress counts the bytes written to the socket's buffer, which a slow link drains much later. */
export const UPLOAD_INACTIVITY_TIMEOUT_MS = 45_000;

type UploadConfig = Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress'>;

/**
 * Runs `sendRequest` with a timeout that each progress event restarts, in place of the fixed one.
 * `onProgress` receives the uploaded fraction, from 0 to 1.
 */
export async function runUpload<Result>(
  sendRequest: (config: UploadConfig) => Promise<Result>,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let isSettled = false;
  try {
    return await sendRequest({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles these events, so the last one can follow the response.
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(() => controller.abort(), UPLOAD_INACTIVITY_TIMEOUT_MS);
        onProgress(progress);
      },
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
