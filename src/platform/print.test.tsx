import { filesIn } from '@test/folderDevice';
import { phone } from '@test/phone/phone';

import { files } from './files';
import { printPage, sharePdf } from './print';

const sheet = (name) => ({ name, html: `<p>${name}</p>` });

/** Starts an export whose render lasts until `finish` is called. */
function stalledExport() {
  let release;
  phone.before = () => new Promise((resolve) => (release = resolve));
  const outcome = sharePdf(sheet('stalled.pdf')).then(
    () => 'ended',
    () => 'failed',
  );
  phone.before = () => {};
  async function finish() {
    release();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { outcome, finish };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([sharePdf, printPage])('%p ignores the phone’s font size', async (send) => {
  await send(sheet('A-1.pdf'));
  expect(phone.page).toMatchObject({ textZoom: 100 });
});

test('a stalled render holds up no other export, fails in time, and is dropped if it ends later', async () => {
  const { outcome, finish } = stalledExport();
  await sharePdf(sheet('next.pdf'));
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toBe('failed');
  await finish();
  expect(phone.shared).toMatchObject([{ name: 'next.pdf' }]);
  expect(filesIn(phone.root)).toEqual(['Caches/Outbox/next.pdf']);
});

test('a stalled print frees its button in time', async () => {
  phone.before = () => new Promise(() => {});
  const outcome = printPage(sheet('stalled')).then(() => 'ended');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toBe('ended');
});

test.each([0, 30_000])('a render that ends %i ms after Delete all leaves nothing', async (delay) => {
  const { outcome, finish } = stalledExport();
  await files.destroy();
  await jest.advanceTimersByTimeAsync(delay);
  await finish();
  expect(await outcome).toBe('ended');
  expect(phone.shared).toEqual([]);
  expect(filesIn(phone.root)).toEqual([]);
  expect(await files.exists()).toBe(false);

  await sharePdf(sheet('new.pdf'));
  expect(phone.shared).toMatchObject([{ name: 'new.pdf' }]);
});
