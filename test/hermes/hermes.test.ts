import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';

import { freshFolder } from '../folderDevice';

const BUILDS = { 'linux x64': 'linux64', 'darwin x64': 'osx', 'darwin arm64': 'osx', 'win32 x64': 'win64' };
const build = BUILDS[`${process.platform} ${process.arch}`];

/** As Metro would resolve it, in the syntax that this VM knows, and after the streams that Expo adds. */
function bundleForPhone(entry) {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    external: ['stream'],
    target: 'es2016',
    supported: { bigint: true, 'regexp-unicode-property-escapes': true },
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const streams = readFileSync('node_modules/expo/virtual/streams.js', 'utf8');
  const start = "var global = globalThis; Symbol.asyncIterator = Symbol.asyncIterator || Symbol('async');";
  const plugins = ['classes', 'block-scoping', 'unicode-regex', 'named-capturing-groups-regex'];
  return transformSync([start, streams, outputFiles[0].text].join(';\n'), {
    configFile: false,
    compact: true,
    plugins: plugins.map((name) => `@babel/plugin-transform-${name}`),
  }).code;
}

function resultsOn(engine, ...args) {
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  const lines = execFileSync(engine, args, { encoding: 'utf8', env }).trim().split('\n');
  return Object.fromEntries(lines.map((line) => JSON.parse(line)));
}

test.runIf(build)('a herd’s year gives the same results on Hermes as on Node', () => {
  const file = join(freshFolder(), 'year.cjs');
  writeFileSync(file, bundleForPhone('test/hermes/year.ts'));
  const onNode = resultsOn(process.execPath, file);
  expect(onNode.error).toBeUndefined();
  expect(onNode.workbook).toHaveLength(164);
  expect(resultsOn(`node_modules/hermes-engine-cli/${build}-bin/hermes`, '-w', file)).toEqual(onNode);
});
