// Stand-ins for the native side of each Expo module. Everything above them is the app's own code.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { openNodeSqlite } from '../nodeSqlite';
import { phone } from './phone';

// @exodus/bytes takes its Node path under Jest, which needs Node's decoder and not Expo's.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
configure({ asyncUtilTimeout: 20_000 });

const mockNative = {
  async openDatabaseAsync(name, _, folder) {
    mkdirSync(fileURLToPath(folder), { recursive: true });
    return (phone.sql = openNodeSqlite(fileURLToPath(`${folder}/${name}`), (step) => phone.before(step)));
  },
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    if (phone.toPick === null) return { canceled: true, assets: null };
    let uri = 'content://documents/document/herd.csv';
    if (Platform.OS === 'ios')
      uri = phone.write('tmp/org.alpacaherdrecords.app-Inbox/herd.csv', phone.toPick);
    else phone.ownFiles.set(uri, phone.toPick);
    if (copyToCacheDirectory) {
      phone.before('copy');
      uri = phone.write('Caches/DocumentPicker/copy.csv', phone.toPick);
    }
    const size = phone.isPickedSizeKnown ? Buffer.byteLength(phone.toPick) : null;
    return { canceled: false, assets: [{ name: 'herd.csv', uri, size }] };
  },
  async printToFileAsync({ html, ...page }) {
    const path = `Caches/Print/${randomUUID()}.pdf`;
    // Android opens its file before it renders, and iOS writes its file afterwards.
    const uri = Platform.OS === 'android' ? phone.write(path, html) : undefined;
    await phone.before('render');
    phone.page = page;
    return { uri: uri ?? phone.write(path, html) };
  },
  async printAsync({ html, ...page }) {
    await phone.before('print');
    phone.page = page;
    phone.printed.push(html);
  },
  async shareAsync(uri, { mimeType }) {
    await phone.before('share');
    const path = fileURLToPath(uri);
    const content = readFileSync(path);
    const file = { name: basename(path), mimeType, text: content.toString('utf8') };
    // Not enumerable, so that a test of a text file can compare the whole record.
    phone.shared.push(Object.defineProperty(file, 'bytes', { value: new Uint8Array(content) }));
  },
  StorageAccessFramework: {
    requestDirectoryPermissionsAsync: async () => ({
      granted: phone.cardSpace !== null,
      directoryUri: 'content://card',
    }),
  },
  useLocales: () => [
    { languageTag: phone.language, regionCode: phone.regionCode, decimalSeparator: phone.decimalSeparator },
  ],
};

jest.mock('expo-sqlite', () => mockNative);
jest.mock('expo-document-picker', () => mockNative);
jest.mock('expo-print', () => mockNative);
jest.mock('expo-sharing', () => mockNative);
jest.mock('expo-localization', () => mockNative);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-file-system/legacy', () => mockNative);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// The picker's Android half asks for its native modules as it loads.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  NativeModules[`RNC${name}`] = {};
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(async () => {
  phone.reset();
  await AsyncStorage.clear();
});

// Its hidden marks would keep a test from finding a tag by its text. It has a test of its own.
jest.mock('@/components/ui/keepWhole', () => ({ keepWhole: (text) => text }));
