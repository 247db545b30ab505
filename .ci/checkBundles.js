// Fails if a production bundle contains development code. The arguments are source maps.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|node_modules\/react-native-web)\//;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert(
    sources.includes('/src/adapters/createDeviceAdapters.ts'),
    `${sourceMapPath}: expected the device adapters`,
  );
  assert.deepEqual(developmentSources, []);
  console.log(`${sourceMapPath}: ${sources.length} modules, no development code`);
}
