/** Fails if the phone bundles in the given `expo export --source-maps` directory hold development code. */
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const ENTRY_POINT = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const mapPaths = globSync(path.join(outputDirectory, '_expo/static/js', platform, '*.map'));
  return mapPaths.flatMap((mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources as string[]);
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(process.argv[2] ?? 'dist', platform);
  // Without this, a missing map or another path format would pass as a clean bundle.
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map is missing, or does not list ${ENTRY_POINT}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none of them development code.`);
}
