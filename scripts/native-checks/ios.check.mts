import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {describe, test} from 'node:test';
import swift from '@ast-grep/lang-swift';
import {parse as parseSource, registerDynamicLanguage} from '@ast-grep/napi';
import {PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import {XMLValidator} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';
import {
  assertContainsAll,
  findCaptures,
  listFiles,
  readText,
} from './files.mts';

const APP_GROUP = 'group.app.wakeline';

const project = XcodeProject.open('ios/Wakeline.xcodeproj/project.pbxproj');

const readPlist = (path: string) =>
  parsePlist(readText(path)) as Record<string, unknown>;

const getTarget = (name: string) => {
  const target = project.rootObject.props.targets.find(
    candidate => candidate.props.name === name,
  );
  assert.ok(PBXNativeTarget.is(target), `target ${name} does not exist`);
  return target;
};

/** Returns repository-relative paths. No group in the project has a path of its own. */
const listPhaseFiles = (targetName: string, phaseType: string) =>
  getTarget(targetName)
    .props.buildPhases.filter(phase => phase.props.isa === phaseType)
    .flatMap(phase => phase.props.files)
    .map(file => join('ios', file.props.fileRef?.props.path ?? ''));

test('the Swift sources have no syntax error', () => {
  registerDynamicLanguage({swift});
  for (const path of listFiles('ios/*.swift')) {
    const errors = parseSource('swift', readText(path))
      .root()
      .findAll({rule: {kind: 'ERROR'}})
      .map(node => `${path}:${node.range().start.line + 1}`);
    assert.deepEqual(errors, []);
  }
});

test('the property lists, storyboard and scheme are well-formed XML', () => {
  const extensions = 'plist xcprivacy entitlements storyboard xcscheme';
  const pathspecs = extensions.split(' ').map(name => `ios/*.${name}`);
  for (const path of listFiles(...pathspecs)) {
    assert.equal(XMLValidator.validate(readText(path)), true, path);
  }
});

test('every image of an asset catalog exists', () => {
  const imagePaths = listFiles('ios/*set/Contents.json').flatMap(path =>
    findCaptures(readText(path), /"filename": "(.+)"/g).map(fileName =>
      join(dirname(path), fileName),
    ),
  );
  assertContainsAll(listFiles('ios/*.png'), imagePaths);
});

test('the Podfile installs Google Maps and the location permission handler', () => {
  assertContainsAll(findCaptures(readText('ios/Podfile'), /'([^']+)'/g), [
    'react-native-maps/Google',
    'LocationWhenInUse',
  ]);
});

test('the app embeds the widget extension', () => {
  assert.deepEqual(listPhaseFiles('Wakeline', 'PBXCopyFilesBuildPhase'), [
    'ios/WakelineWidget.appex',
  ]);
});

test('the app and both widgets name the same App Group and snapshot key', () => {
  for (const path of listFiles('native/widgetStore.ts', '*/WidgetSnapshot.*')) {
    assertContainsAll(findCaptures(readText(path), /\s= ['"](.+)['"]/g), [
      APP_GROUP,
      'widgetSnapshot',
    ]);
  }
});

for (const name of ['Wakeline', 'WakelineWidget']) {
  describe(`target ${name}`, () => {
    const resources = listPhaseFiles(name, 'PBXResourcesBuildPhase');

    test('compiles exactly the sources in its directory', () => {
      assert.deepEqual(
        listPhaseFiles(name, 'PBXSourcesBuildPhase').sort(),
        listFiles(`ios/${name}/*.swift`, `ios/${name}/*.mm`).sort(),
      );
    });

    test('copies only resources that exist', () => {
      assertContainsAll(resources.filter(existsSync), resources);
    });

    test('copies its privacy manifest', () => {
      assertContainsAll(resources, [`ios/${name}/PrivacyInfo.xcprivacy`]);
    });

    test('declares exactly the fonts that it copies', () => {
      assert.deepEqual(
        readPlist(`ios/${name}/Info.plist`).UIAppFonts,
        resources
          .filter(path => path.endsWith('.ttf'))
          .map(path => basename(path)),
      );
    });

    test('is signed with the App Group in every configuration', () => {
      const {buildConfigurations} =
        getTarget(name).props.buildConfigurationList.props;
      for (const {props} of buildConfigurations) {
        const path = `ios/${props.buildSettings.CODE_SIGN_ENTITLEMENTS}`;
        assert.deepEqual(
          readPlist(path)['com.apple.security.application-groups'],
          [APP_GROUP],
        );
      }
    });
  });
}
