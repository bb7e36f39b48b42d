import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { freshFolder } from '@test/folderDevice';

const project = freshFolder();
const generated = (path) => readFileSync(join(project, path), 'utf8');

function permissions(manifest, areRemoved) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === areRemoved)
    .map((tag) => /android:name="([^"]+)"/.exec(tag)[1]);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  const command = [
    'node_modules/expo/bin/cli',
    'prebuild',
    '--no-install',
    '--template',
    resolve('node_modules/expo/template.tgz'),
  ];
  execFileSync(process.execPath, command, {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 120_000);

test('Android has cloud backup and phone-to-phone transfer off', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  const [, rules] = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest);
  expect(generated(`android/app/src/main/res/${rules}.xml`)).toMatch(
    /<device-transfer>[^]*<exclude domain="file"[^]*<exclude domain="database"/,
  );
});

test('an Android release removes every permission that the app or a library asks for', () => {
  const own = ['main', 'release'].map((source) => generated(`android/app/src/${source}/AndroidManifest.xml`));
  const libraries = readdirSync('node_modules', { recursive: true })
    .filter((path) => /android[\\/]src[\\/]main[\\/]AndroidManifest\.xml$/.test(path))
    .map((path) => readFileSync(join('node_modules', path), 'utf8'));
  const asked = [...own, ...libraries].flatMap((manifest) => permissions(manifest, false));
  const removed = own.flatMap((manifest) => permissions(manifest, true));
  expect(asked).toContain('android.permission.INTERNET');
  expect(asked.filter((permission) => !removed.includes(permission))).toEqual([]);
});

test('iOS excludes the database’s folder from backup at launch, and asks for no access', () => {
  expect(generated('ios/AlpacaHerdRecords/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
  );
  expect(generated('ios/AlpacaHerdRecords/Info.plist')).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
});

test('iOS adopts the scene life cycle, without which iOS 27 stops the app at launch', () => {
  expect(generated('ios/AlpacaHerdRecords/Info.plist')).toMatch(
    /UIApplicationSceneManifest[\s\S]*<string>EXExpoAppSceneDelegate<\/string>/,
  );
  const appDelegate = generated('ios/AlpacaHerdRecords/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});
