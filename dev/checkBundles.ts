/** Fails if the phone bundles in the given `expo export --source-maps` directory hold development code or lack styles. */
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FlattenMap } from '@jridgewell/trace-mapping';

const PLATFORMS = ['android', 'ios'];
const ENTRY_POINT = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;
/** NativeWind's call that registers the compiled classes. Without it the app runs, but unstyled. */
const STYLE_REGISTRATION_PATTERN = /injectData\)?\(\{.*"rounded-card":/;

function readBundleFiles(platform: string, extension: string): string[] {
  const pattern = path.join(process.argv[2] ?? 'dist', '_expo/static/js', platform, `*.${extension}`);
  return globSync(pattern).map((filePath) => readFileSync(filePath, 'utf8'));
}

/** Metro writes an index map, with one section for each module. */
function listBundleSources(platform: string): string[] {
  return readBundleFiles(platform, 'map').flatMap((json) => new FlattenMap(json).sources.map(String));
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // Without this, a missing map or another path format would pass as a clean bundle.
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map is missing, or does not list ${ENTRY_POINT}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${forbiddenSources.join('\n')}`);
  }
  if (!readBundleFiles(platform, 'js').some((code) => STYLE_REGISTRATION_PATTERN.test(code))) {
    throw new Error(`The ${platform} bundle does not register NativeWind's compiled styles.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none of them development code.`);
}
