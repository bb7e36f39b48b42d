import { existsSync } from 'node:fs';

import { Platform } from 'react-native';

import { filesIn } from '@test/folderDevice';
import { phone } from '@test/phone/phone';

import { pickFile } from './filePicker';
import { files } from './files';

const isIos = Platform.OS === 'ios';

test.each([true, false])('the limit holds to the byte when knowing the size is %s', async (isKnown) => {
  phone.isPickedSizeKnown = isKnown;
  phone.toPick = 'ABC';
  expect(await pickFile(3)).toEqual({ kind: 'picked', name: 'herd.csv', bytes: Uint8Array.of(65, 66, 67) });
  expect(await pickFile(2)).toEqual({ kind: 'tooLarge' });
  expect(filesIn(`${phone.root}/Caches`)).toEqual([]);
});

test('a file that is too large is not read, and on Android not copied', async () => {
  const steps = [];
  phone.before = (step) => steps.push(step);
  phone.toPick = 'ABC';
  expect(await pickFile(2)).toEqual({ kind: 'tooLarge' });
  expect(steps).toEqual(isIos ? ['copy', 'delete copy.csv'] : []);
});

test('Delete all takes every copy, and leaves the breeder’s own file and the system’s inbox folder', async () => {
  phone.toPick = 'ABC';
  await pickFile(3);
  expect(await files.exists()).toBe(isIos);
  await files.destroy();
  expect(await files.exists()).toBe(false);
  expect(filesIn(phone.root)).toEqual([]);
  expect(existsSync(`${phone.root}/tmp/org.alpacaherdrecords.app-Inbox`)).toBe(isIos);
  expect([...phone.ownFiles.values()]).toEqual(isIos ? [] : ['ABC']);
});
