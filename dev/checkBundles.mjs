// `npm run check:bundles`: builds both release bundles, and fails if one contains a stand-in.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { gzipSync } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^(dev|e2e|testing)\//;

const formatSize = bytes => `${Math.round(bytes.length / 1000)} kB`;

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const developmentSources = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    console.error(
      `The ${platform} release bundle contains ${developmentSources.join(', ')}`,
    );
    process.exitCode = 1;
  }
  const bundle = readFileSync(bundlePath);
  console.log(
    `${platform}: ${formatSize(bundle)}, ${formatSize(gzipSync(bundle))} gzipped`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
