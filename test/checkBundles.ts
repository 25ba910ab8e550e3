// Checks the production bundles that `npm run build:bundles` wrote to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join('dist', fileName), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const { size } = statSync(path.join('dist', bundle));

  assert.ok(
    sources.includes('/app/_layout.tsx'),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(backend\/)?(dev|test|e2e)\//.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    1,
    `Expected one font in the ${platform} bundle`,
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes, one font, no development code`);
}
