// Keeps the herd book on the phone: on Android no network in releases and no transfer, on iOS no iCloud backup.
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Only in the release manifest: a debug build loads its JavaScript over the network.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

// From Android 12 on, allowBackup=false no longer stops a phone-to-phone transfer.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_START = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
const EXCLUDE_FROM_BACKUP = `    var herdFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: herdFolder, withIntermediateDirectories: true)
    var herdFolderValues = URLResourceValues()
    herdFolderValues.isExcludedFromBackup = true
    try? herdFolder.setResourceValues(herdFolderValues)

`;

function withAndroidFile(config, path, content) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, content);
      return mod;
    },
  ]);
}

const withOfflineRelease = (config) =>
  withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);

function withoutTransfer(config) {
  return withAndroidManifest(
    withAndroidFile(config, 'main/res/xml/no_copies.xml', EXTRACTION_RULES),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/no_copies';
      return mod;
    },
  );
}

function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_BACKUP)) return mod;
    if (!LAUNCH_START.test(contents)) throw new Error('AppDelegate has no place to turn off iCloud backup');
    mod.modResults.contents = contents.replace(LAUNCH_START, (start) => start + EXCLUDE_FROM_BACKUP);
    return mod;
  });
}

module.exports = (config) => withoutCloudBackup(withoutTransfer(withOfflineRelease(config)));
