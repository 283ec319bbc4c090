import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpo } from '../../dev/release/bundles';

// Generated in a copy, so that a developer's own ios/ and android/ stay as they are.
const copy = mkdtempSync(join(tmpdir(), 'flatleaf-prebuild-'));

beforeAll(() => {
  for (const file of ['app.json', 'package.json']) {
    copyFileSync(join(PROJECT_ROOT, file), join(copy, file));
  }
  for (const folder of ['assets', 'modules', 'node_modules']) {
    symlinkSync(join(PROJECT_ROOT, folder), join(copy, folder));
  }
  runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], copy);
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

const manifest = () => readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
const infoPlist = () => readFileSync(join(copy, 'ios/Flatleaf/Info.plist'), 'utf8');

function permissions(kind: 'asked' | 'removed'): string[] {
  const tags = [...manifest().matchAll(/<uses-permission [^>]*?permission\.(\w+)"[^>]*>/g)];
  return tags
    .filter(([tag]) => tag.includes('tools:node="remove"') === (kind === 'removed'))
    .map(([, name]) => name);
}

describe('the Android app', () => {
  test('asks only for the camera, biometrics, vibration and the network', () => {
    expect(permissions('asked').sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test.each([
    'RECORD_AUDIO',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_PHONE_STATE',
    'SYSTEM_ALERT_WINDOW',
  ])('removes %s even if a library asks for it', (name) => {
    expect(permissions('removed')).toContain(name);
  });

  test('keeps DETECT_SCREEN_CAPTURE, without which it crashes at launch on Android 14', () => {
    expect(permissions('removed')).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  test('stays out of cloud backups', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });
});

describe('the iOS app', () => {
  test('asks for neither the microphone nor the location', () => {
    expect(infoPlist()).not.toMatch(/NSMicrophone|NSLocation/);
  });

  test('declares a scene, without which an Xcode 27 build stops at launch', () => {
    expect(infoPlist()).toContain('UIApplicationSceneManifest');
  });

  test.each(['Camera', 'FaceID', 'PhotoLibrary'])(
    'explains its use of %s in its own words',
    (name) => {
      expect(infoPlist()).toMatch(
        new RegExp(`NS${name}UsageDescription</key>\\s*<string>Flatleaf `),
      );
    },
  );
});
