// Writes dist/: the app as a site that can be installed and then opens with no connection.
import { execSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import { generateSW } from 'workbox-build';

execSync('expo export --platform web', { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } });
copyFileSync('assets/icon.png', 'dist/icon.png');

const { warnings } = await generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,wasm,ttf,png,ico}', 'manifest.json'],
  // By default node_modules is ignored, and Expo puts SQLite and the fonts under a folder of that name.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // A link from a chat comes with a query, and must open offline too.
  ignoreURLParametersMatching: [/.*/],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
