import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** One folder for all the files that a test run makes, removed when it ends. */
export default function setUp() {
  const folder = (process.env.TEST_FOLDER = mkdtempSync(join(tmpdir(), 'herd-tests-')));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
}
