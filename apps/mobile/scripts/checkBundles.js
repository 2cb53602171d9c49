// Checks the output of `npm run export`: each bundle's size, and that it holds no development code.

const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const OUTPUT_DIRECTORY = join(__dirname, '../dist');
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE =
  /^\/?(apps\/mobile\/)?(dev|tests)\/|node_modules\/react-(native-web|dom)\//;

function readJson(fileName) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { size } = statSync(join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);

  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}
