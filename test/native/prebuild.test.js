// Generates the native projects in a temporary copy, which needs no SDK, and reads their files.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '../../scripts/expoCli';

const COPIED_PATHS = ['app.json', 'package.json', 'index.js', 'assets', 'locales', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions(manifestPath, { isRemoved }) {
  return readProjectFile(manifestPath)
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android:name="[\w.]+\.(\w+)"/)[1])
    .sort();
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'listalma-'));
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  const templatePath = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
  runExpo(['prebuild', '--no-install', '--template', templatePath], { cwd: projectDirectory });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  test('turns off cloud backup', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes records and photos from %s',
    (section) => {
      const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      const sectionRules = rules.split(section)[1];

      expect(readProjectFile(MAIN_MANIFEST)).toContain(
        'android:dataExtractionRules="@xml/data_extraction_rules"',
      );
      expect(sectionRules).toContain('<exclude domain="database" path="." />');
      expect(sectionRules).toContain('<exclude domain="file" path="." />');
    },
  );

  test('declares only the permissions that it needs', () => {
    expect(listPermissions(MAIN_MANIFEST, { isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('blocks the permissions that libraries would add', () => {
    expect(listPermissions(MAIN_MANIFEST, { isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes INTERNET from release builds', () => {
    expect(
      listPermissions('android/app/src/release/AndroidManifest.xml', { isRemoved: true }),
    ).toEqual(['INTERNET']);
  });

  test('raises the storage limit', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=1024',
    );
  });

  test('builds the camera from source without the barcode scanner', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(
      JSON.parse(readProjectFile('package.json')).expo.autolinking.android.buildFromSource,
    ).toEqual(['expo-camera']);
  });
});

describe('iOS', () => {
  test('has no push entitlement', () => {
    expect(readProjectFile('ios/Listalma/Listalma.entitlements')).not.toContain('aps-environment');
  });

  test('asks only for the camera', () => {
    expect(readProjectFile('ios/Listalma/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test('translates the camera prompt', () => {
    expect(readProjectFile('ios/Listalma/Supporting/es.lproj/InfoPlist.strings')).toContain(
      'usa la cámara',
    );
  });

  test('excludes the photo directory from backup at launch', () => {
    expect(readProjectFile('ios/Listalma/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*"photos"[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
    );
  });

  test('leaves out the barcode scanner', () => {
    expect(JSON.parse(readProjectFile('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });
});
