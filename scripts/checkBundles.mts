// Builds both release bundles through Metro and hermesc, and fails if one contains development code.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const ENTRY_FILE = 'index.js';
const DEVELOPMENT_PATH = /^(dev|test)\/|^(?!node_modules\/).*\.test\.tsx?$/;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
const buildBundle = (platform: string, bundlePath: string) =>
  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

const compileBytecode = (bundlePath: string, bytecodePath: string) =>
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

const listModules = (bundlePath: string) => {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source => relative('.', source));
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);

  const modules = listModules(bundlePath);
  if (!modules.includes(ENTRY_FILE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_FILE}`);
  }
  const developmentModules = modules.filter(path =>
    DEVELOPMENT_PATH.test(path),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${modules.length} modules`,
  );
}
