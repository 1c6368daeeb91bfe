import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, rmSync} from 'node:fs';
import {before, describe, test} from 'node:test';
import {
  assertContainsAll,
  findCaptures,
  listFiles,
  readText,
} from './files.mts';

const CODEGEN_DIRECTORY = 'out/codegen';
const JAVA_SPECS = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_CODEGEN = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;

const runReactNative = (...args: string[]) =>
  execFileSync('npx', ['react-native', ...args], {encoding: 'utf8'});

/** Reduces each Objective-C method declaration or definition to its selector. */
const findSelectors = (source: string) =>
  findCaptures(source, /^- \(void\)([^;{]+)/gm).map(signature =>
    signature.replace(/:\s*\([^)]*\)\s*\w+/g, ':').replace(/\s/g, ''),
  );

test('every dependency with a podspec is autolinked on both platforms', () => {
  const config: {
    dependencies: Record<string, {platforms: Record<string, unknown>}>;
  } = JSON.parse(runReactNative('config'));
  const linkedNames = Object.entries(config.dependencies)
    .filter(([, {platforms}]) => platforms.ios && platforms.android)
    .map(([name]) => name);
  const nativeNames = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  assertContainsAll(linkedNames, nativeNames);
});

describe('Turbo Native Modules', () => {
  before(() => {
    rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
    runReactNative('codegen', '--outputPath', CODEGEN_DIRECTORY);
  });

  const readModule = (fileName: string) =>
    listFiles(`*/${fileName}`).map(readText).join();

  for (const name of findCaptures(
    listFiles('native/specs').join('\n'),
    /Native(\w+)\.ts$/gm,
  )) {
    test(`${name}Module.kt overrides every generated method`, () => {
      assertContainsAll(
        findCaptures(readModule(`${name}Module.kt`), /override fun (\w+)/g),
        findCaptures(
          readText(`${JAVA_SPECS}/Native${name}Spec.java`),
          /public abstract \w+ (\w+)\(/g,
        ),
      );
    });

    test(`${name}Module.kt is registered in WakelinePackage`, () => {
      assert.match(
        readModule('WakelinePackage.kt'),
        new RegExp(`Native${name}Spec.NAME -> ${name}Module\\(`),
      );
    });

    test(`${name}Module.mm implements every generated selector`, () => {
      const protocol = findCaptures(
        readText(`${IOS_CODEGEN}/WakelineSpecs/WakelineSpecs.h`),
        new RegExp(`@protocol Native${name}Spec([^@]+)@end`, 'g'),
      ).join();
      assertContainsAll(
        findSelectors(readModule(`${name}Module.mm`)),
        findSelectors(protocol),
      );
    });

    test(`${name}Module.mm is a generated module provider`, () => {
      assert.match(
        readText(`${IOS_CODEGEN}/RCTModuleProviders.mm`),
        new RegExp(`@"Native${name}": @"${name}Module"`),
      );
    });
  }
});
