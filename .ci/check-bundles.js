// Fails unless each production bundle holds the app's own source and nothing from dev/ or test/.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

for (const platform of ['ios', 'android']) {
  const directory = path.join(__dirname, '../apps/mobile/dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  assert(ownSources.some((source) => source.endsWith('/src/create-app.tsx')));
  assert.deepEqual(
    ownSources.filter((source) => /\/apps\/mobile\/(dev|test)\/|\.test\./.test(source)),
    [],
  );
  console.log(`${platform}: ${ownSources.length} source files, none from dev/`);
}
