import cors from 'cors';

/** Lets the browser preview, which is served from another local port, call the API. */
export const previewCors = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Content-Disposition'],
  maxAge: 600,
});
