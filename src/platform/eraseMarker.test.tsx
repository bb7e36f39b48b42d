import { phone } from '@test/phone/phone';

import { eraseMarker } from './eraseMarker';

test('a marker that could not be created is reported, and a later try succeeds', async () => {
  phone.failAt(/^create/);
  await expect(eraseMarker.create()).rejects.toThrow();
  phone.before = () => {};
  await eraseMarker.create();
  await eraseMarker.create();
  expect(await eraseMarker.exists()).toBe(true);
});
