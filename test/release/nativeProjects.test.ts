import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, it} from 'node:test';
import {APP_ID, APP_SCHEME} from '../../domain/deployment';
import {LINK_PREFIXES} from '../../domain/links';

const readText = filePath => readFileSync(filePath, 'utf8');
const findAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Verkac/Info.plist');
const xcodeProject = readText('ios/Verkac.xcodeproj/project.pbxproj');
const nativeLibraries = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter(name => existsSync(`node_modules/${name}/android`));

function readUsageTexts(language) {
  const text = readText(
    `ios/Verkac/Supporting/${language}.lproj/InfoPlist.strings`,
  );
  return new Map(
    [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(match => match.slice(1)),
  );
}

function runTool(name, toolArguments) {
  return execFileSync(`node_modules/.bin/${name}`, toolArguments, {
    encoding: 'utf8',
  });
}

describe('permissions', () => {
  const usageKeys = [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  it('asks iOS for the camera, the microphone and photos only', () => {
    assert.deepEqual(
      findAll(infoPlist, /<key>(\w+UsageDescription)</g),
      usageKeys,
    );
  });

  for (const key of usageKeys) {
    it(`explains ${key} in Turkish and in English`, () => {
      assert.match(readUsageTexts('tr').get(key), / için /);
      assert.match(readUsageTexts('en').get(key), / the /);
    });
  }

  it('asks Android for no storage, location or alarm access', () => {
    assert.deepEqual(findAll(manifest, /android\.permission\.(\w+)" \/>/g), [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
    ]);
  });
});

describe('native projects', () => {
  it('use APP_ID on both platforms', () => {
    assert.deepEqual(
      findAll(readText('android/app/build.gradle'), /applicationId '(.+)'/g),
      [APP_ID],
    );
    assert.deepEqual(
      findAll(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "(.+)"/g),
      [APP_ID, APP_ID],
    );
  });

  it('register APP_SCHEME on both platforms', () => {
    assert.ok(manifest.includes(`android:scheme="${APP_SCHEME}"`));
    assert.deepEqual(
      findAll(
        infoPlist,
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)</g,
      ),
      [APP_SCHEME],
    );
  });

  it('open every link prefix as an Android app link', () => {
    assert.deepEqual(
      findAll(manifest, /pathPrefix="\/(\w+)\/"/g),
      Object.values(LINK_PREFIXES).sort(),
    );
  });

  it('ship every font on both platforms', () => {
    const fonts = readdirSync('src/assets/fonts')
      .filter(name => name.endsWith('.ttf'))
      .sort();
    assert.deepEqual(
      readdirSync('android/app/src/main/assets/fonts').sort(),
      fonts,
    );
    assert.deepEqual(findAll(infoPlist, /<string>(.+\.ttf)</g), fonts);
  });
});

describe('native libraries', () => {
  for (const platform of ['android', 'ios']) {
    it(`are all autolinked on ${platform}`, () => {
      const runAutolinking = command =>
        JSON.parse(
          runTool('expo-modules-autolinking', [
            command,
            '--json',
            '--platform',
            platform,
          ]),
        );
      const linkedNames = [
        ...Object.keys(runAutolinking('react-native-config').dependencies),
        ...runAutolinking('resolve').modules.map(
          ({packageName}) => packageName,
        ),
      ];
      assert.deepEqual(
        nativeLibraries.filter(name => !linkedNames.includes(name)),
        [],
      );
    });
  }

  it('pass codegen for both platforms', testContext => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'verkac-codegen-'));
    testContext.after(() => rmSync(outputDirectory, {recursive: true}));
    runTool('react-native', [
      'codegen',
      '--platform',
      'all',
      '--outputPath',
      outputDirectory,
    ]);
    const fileNames = readdirSync(outputDirectory, {recursive: true}).map(
      name => path.basename(name),
    );
    assert.ok(fileNames.includes('RNSScreenManagerDelegate.java'));
    assert.ok(fileNames.includes('RCTThirdPartyComponentsProvider.mm'));
  });
});
