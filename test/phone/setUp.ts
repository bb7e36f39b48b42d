// Stand-ins for the native side of each Expo module. Everything above them is the app's own code.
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
  async getDocumentAsync() {
    if (phone.toPick === null) return { canceled: true, assets: null };
    if (Platform.OS === 'ios') phone.write('tmp/org.alpacaherdrecords.app-Inbox/herd.csv', phone.toPick);
    return {
      canceled: false,
      assets: [{ name: 'herd.csv', uri: phone.write('Caches/DocumentPicker/copy.csv', phone.toPick) }],
    };
  },
  async printToFileAsync({ html, ...page }) {
    await phone.before('render');
    phone.page = page;
    return { uri: phone.write('Caches/Print/rendered.pdf', html) };
  },
  async printAsync({ html }) {
    phone.before('print');
    phone.printed.push(html);
  },
  async shareAsync(uri, { mimeType }) {
    const path = fileURLToPath(uri);
    phone.shared.push({ name: basename(path), mimeType, text: readFileSync(path, 'utf8') });
  },
  useLocales: () => [{ languageTag: phone.language }],
};

jest.mock('expo-sqlite', () => mockNative);
jest.mock('expo-document-picker', () => mockNative);
jest.mock('expo-print', () => mockNative);
jest.mock('expo-sharing', () => mockNative);
jest.mock('expo-localization', () => mockNative);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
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
