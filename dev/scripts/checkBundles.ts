/** Fails if an exported bundle contains a module from dev/. The argument is the export directory. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readSourcePaths(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const json = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(json) as { sources: string[] }).sources;
    });
}

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(exportDirectory, platform);
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));

  assert(sourcePaths.includes('/index.ts'), `The ${platform} source map lacks /index.ts.`);
  assert(devPaths.length === 0, `The ${platform} bundle contains ${devPaths.join(', ')}.`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
