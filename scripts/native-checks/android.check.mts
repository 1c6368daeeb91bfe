import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import {XMLValidator} from 'fast-xml-parser';
import {
  assertContainsAll,
  findCaptures,
  listFiles,
  readText,
} from './files.mts';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const xmlPaths = listFiles(`${MAIN_DIRECTORY}/*.xml`);
const xml = xmlPaths.map(readText).join('\n');
const kotlin = listFiles('android/*.kt').map(readText).join('\n');

test('ktlint accepts the Kotlin sources', () => {
  execFileSync('ktlint', listFiles('android/*.kt'), {encoding: 'utf8'});
});

test('the manifest and resources are well-formed XML', () => {
  for (const path of xmlPaths) {
    assert.equal(XMLValidator.validate(readText(path)), true, path);
  }
});

test('the manifest registers exactly the application, activity and receiver classes', () => {
  const componentClasses = findCaptures(
    kotlin,
    /^class (\w+) : \w*(?:Application|Activity|Provider|Receiver)\(/gm,
  );
  const registeredClasses = findCaptures(
    manifest,
    /android:name="(?:\.\w+)*\.([A-Z]\w+)"/g,
  );
  assert.deepEqual(registeredClasses.sort(), componentClasses.sort());
});

test('every referenced resource is defined', () => {
  const listPairs = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
  const definitions = [
    ...listPairs(
      listFiles(`${MAIN_DIRECTORY}/res`).join('\n'),
      /res\/([a-z]+)[^/]*\/(\w+)\./g,
    ),
    ...listPairs(xml, /<(string|color|style) name="([\w.]+)"/g),
    ...listPairs(xml, /@\+(id)\/(\w+)/g),
    // react-native-config defines a string resource for each setting.
    ...findCaptures(readText('.env.example'), /^(\w+)=/gm).map(
      name => `string/${name}`,
    ),
  ];
  const references = [
    ...listPairs(xml, /[">]@([a-z]+)\/([\w.]+)/g),
    ...listPairs(kotlin, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
  ].filter(name => !name.includes('/abc_')); // AppCompat's own resources.
  assertContainsAll(definitions, references);
});

test('the widgets refresh after a reboot and a time-zone change', () => {
  assertContainsAll(findCaptures(manifest, /android\.intent\.action\.(\w+)/g), [
    'BOOT_COMPLETED',
    'TIMEZONE_CHANGED',
    'TIME_SET',
  ]);
});

test('no signing key is tracked', () => {
  assert.deepEqual(listFiles('*.keystore', '*.jks', '*.p12'), []);
});
