import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import locales from '../../generated/locales.json';
import release from '../../release.json';
import { REPOSITORY, runExpo } from './expo-cli';

const INPUTS = ['app.config.ts', 'package.json', 'release.json', 'assets', 'plugins', 'generated/locales.json'];
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const android = (path) => read(`android/app/src/${path}`);
const ios = (path) => read(`ios/SentenceBuilder/${path}`);

function permissions(buildType, { removed }) {
  return [...android(`${buildType}/AndroidManifest.xml`).matchAll(/<uses-permission [^>]*?name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

beforeAll(() => {
  for (const path of INPUTS) cpSync(join(REPOSITORY, path), join(copy, path), { recursive: true });
  symlinkSync(join(REPOSITORY, 'node_modules'), join(copy, 'node_modules'), 'junction');
  runExpo(copy, ['prebuild', '--no-install', '--template', join(REPOSITORY, 'node_modules/expo/template.tgz')]);
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test('asks only for what the app uses', () => {
    expect(permissions('main', { removed: false })).toEqual([
      'BILLING',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
    expect(permissions('main', { removed: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(android('main/AndroidManifest.xml')).not.toContain('<service');
  });

  (release.blockAndroidInternet ? test : test.skip)('the release build gives up INTERNET', () => {
    expect(permissions('release', { removed: true })).toEqual(['INTERNET']);
  });

  test('progress stays out of backups and transfers', () => {
    expect(android('main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
    expect(android('main/AndroidManifest.xml')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(android('main/res/xml/data_extraction_rules.xml')).toMatch(/<device-transfer>[^]*<exclude domain="file"/);
  });

  test('the theme keeps the last word of a tile', () => {
    expect(android('main/res/values/styles.xml')).toContain('"android:textViewStyle">@style/UnclippedText<');
    expect(android('main/res/values/styles.xml')).toMatch(/"android:useBoundsForWidth"[^>]*>false</);
  });
});

describe('iOS', () => {
  test('asks only for the microphone, and does nothing in the background', () => {
    const info = plist.parse(ios('Info.plist'));
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSMicrophoneUsageDescription',
    ]);
    expect(info.UIBackgroundModes ?? []).toEqual([]);
    expect(plist.parse(ios('Supporting/Expo.plist')).EXUpdatesEnabled).toBe(false);
  });

  test('the microphone reason is translated', () => {
    expect(locales.de.microphone).not.toBe(locales.en.microphone);
    expect(ios('Supporting/de.lproj/InfoPlist.strings')).toContain(locales.de.microphone);
  });

  test('declares no tracking and no collected data', () => {
    const manifest = plist.parse(ios('PrivacyInfo.xcprivacy'));
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
  });

  test('progress stays out of iCloud', () => {
    expect(ios('AppDelegate.swift')).toMatch(/"mmkv"[^]*isExcludedFromBackup = true/);
  });
});
