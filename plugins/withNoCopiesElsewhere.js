// Keeps the herd book on the phone: no network in Android releases, and no iCloud backup of the database.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { withAppDelegate, withDangerousMod } = require('expo/config-plugins');

// Only in the release manifest: a debug build loads its JavaScript over the network.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const LAUNCH_START = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
const EXCLUDE_FROM_BACKUP = `    var herdFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: herdFolder, withIntermediateDirectories: true)
    var herdFolderValues = URLResourceValues()
    herdFolderValues.isExcludedFromBackup = true
    try? herdFolder.setResourceValues(herdFolderValues)

`;

function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);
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

module.exports = (config) => withoutCloudBackup(withOfflineRelease(config));
