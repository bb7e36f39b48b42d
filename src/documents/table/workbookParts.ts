// The library reads all of a workbook's sheets whole, in one go. So it is given small workbooks instead, each with a
// few rows of one sheet, and these are the parts that they are made from.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Refusal } from '@/models/importIssues';
import { asPart, type Steps } from '@/models/steps';

import { isTooRepetitive, unpack, zipEntries, type ZipEntry } from '../zip/readZip';

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 2 ** 20;
const MAX_PACKING = 200;

export class RefusedWorkbook extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

export function checkUnpackedSize(size: number): void {
  if (size > MAX_UNPACKED_BYTES)
    throw new RefusedWorkbook({ code: 'tooLargeUnpacked', megabytes: MAX_UNPACKED_MEGABYTES });
}

export interface WorkbookParts {
  /** By path: what the library needs to name the sheets and to read their formats. */
  frame: Record<string, Uint8Array>;
  /** The markup of each shared text, which cells name by its place. */
  sharedTexts: string[];
  /** `index` is its place among all sheets, charts included. */
  worksheets: { index: number; path: string; entry: ZipEntry }[];
}

const tagsIn = (xml: Uint8Array, name: string) =>
  utf8toStringLoose(xml).match(new RegExp(`<(\\w+:)?${name}\\s("[^"]*"|[^">])*>`, 'g')) ?? [];
const attributeOf = (tag: string, name: string) =>
  new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2] ?? '';

function resolved(target: string, folder: string): string {
  const names: string[] = [];
  for (const name of (target.startsWith('/') ? target : folder + target).split('/'))
    if (name === '..') names.pop();
    else if (name !== '' && name !== '.') names.push(name);
  return names.join('/');
}

export function* unpackText(entry: ZipEntry, wanted = entry.size): Steps<string> {
  checkUnpackedSize(wanted);
  if (wanted >= entry.size && isTooRepetitive(entry, MAX_PACKING))
    throw new RefusedWorkbook({ code: 'notATable' });
  return utf8toStringLoose(yield* unpack(entry, wanted));
}

/** Throws if the bytes are no workbook. */
export function* workbookParts(bytes: Uint8Array): Steps<WorkbookParts> {
  const entries = zipEntries(bytes)!;
  const frame: WorkbookParts['frame'] = {};
  function* intoFrame(path: string): Steps<Uint8Array> {
    checkUnpackedSize(entries.get(path)!.size);
    return (frame[path] = yield* asPart(unpack(entries.get(path)!), 0, 0));
  }
  function* relationsIn(folder: string, file: string): Steps<{ id: string; kind: string; path: string }[]> {
    return tagsIn(yield* intoFrame(`${folder}_rels/${file}.rels`), 'Relationship').map((tag) => {
      const path = resolved(attributeOf(tag, 'Target'), folder);
      return { id: attributeOf(tag, 'Id'), kind: attributeOf(tag, 'Type').split('/').pop()!, path };
    });
  }

  yield* intoFrame('[Content_Types].xml');
  const workbook = (yield* relationsIn('', '')).find(({ kind }) => kind === 'officeDocument')!.path;
  const folder = workbook.slice(0, workbook.lastIndexOf('/') + 1);
  const relations = yield* relationsIn(folder, workbook.slice(folder.length));
  const [styles, shared] = ['styles', 'sharedStrings'].map((wanted) =>
    relations.find(({ kind }) => kind === wanted),
  );
  if (styles && entries.has(styles.path)) yield* intoFrame(styles.path);
  const worksheets = tagsIn(yield* intoFrame(workbook), 'sheet').flatMap((tag, index) => {
    const relation = relations.find(({ id }) => id === attributeOf(tag, '\\w+:id'));
    // A macro module is listed as a sheet, with no part.
    return relation?.kind === 'worksheet'
      ? { index, path: relation.path, entry: entries.get(relation.path)! }
      : [];
  });
  const sharedXml = shared && entries.has(shared.path) ? yield* unpackText(entries.get(shared.path)!) : '';
  const sharedTexts = sharedXml.split(/<(?:\w+:)?si(?:\s[^>]*|\/)?>/).slice(1);
  return { frame, sharedTexts, worksheets };
}
