import { phone } from '@test/phone/phone';

import { failureOf } from '@/models/failure';

import { shareFile } from './share';

test('text is shared as UTF-8, in place of an earlier file of that name', async () => {
  await shareFile({ name: 'herd.csv', type: 'csv', content: 'a longer first version' });
  await shareFile({ name: 'herd.csv', type: 'csv', content: 'Ñusta' });
  expect(phone.shared[1]).toEqual({ name: 'herd.csv', mimeType: 'text/csv', text: 'Ñusta' });
});

test.each([
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['backup', 'application/zip'],
])('the bytes of a file of type %s are shared unchanged', async (type, mimeType) => {
  const content = Uint8Array.of(0x50, 0x4b, 0, 0xff, 0x80);
  await shareFile({ name: 'herd', type, content });
  expect(phone.shared[0].mimeType).toBe(mimeType);
  expect(phone.shared[0].bytes).toEqual(content);
});

test('a file that did not fit is not shared', async () => {
  phone.freeSpace = 3;
  const error = await shareFile({ name: 'herd', type: 'backup', content: new Uint8Array(5) }).catch(
    failureOf,
  );
  expect([error.cause, phone.shared]).toEqual(['full', []]);
});
