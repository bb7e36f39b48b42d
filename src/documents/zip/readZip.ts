// fflate either unpacks an entry in one go or scans the whole file for it. Knowing where each one lies lets us unpack
// only the start of a sheet, and the rest in pieces.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';
import { Inflate } from 'pako';

import type { Steps } from '@/models/steps';

export interface ZipEntry {
  /** Unpacked, as the zip declares it. */
  size: number;
  crc: number;
  isStored: boolean;
  packed: Uint8Array;
}

const END_MARK = 0x06054b50;
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
const ENTRY_MARK = 0x02014b50;
/** In place of a size or an offset that stands in the Zip64 fields, which some programs use for small files too. */
const SEE_ZIP64 = 0xffffffff;
const PACKED_PER_STEP = 8192;
const SUMMED_PER_STEP = 2 ** 18;

/** By name, from the list at a zip's end. Undefined if there is no sound list. */
export function zipEntries(bytes: Uint8Array): Map<string, ZipEntry> | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (at: number) => view.getUint16(at, true);
  const long = (at: number) => view.getUint32(at, true);
  const entries = new Map<string, ZipEntry>();
  try {
    let end = bytes.length - END_LENGTH;
    while (long(end) !== END_MARK) if (bytes.length - --end > END_LENGTH + LONGEST_COMMENT) return undefined;
    let at = long(end + 16) === SEE_ZIP64 ? long(long(end - 12) + 48) : long(end + 16);
    while (long(at) === ENTRY_MARK) {
      const extra = at + 46 + short(at + 28);
      let wide = extra;
      const widened = (value: number) => {
        if (value !== SEE_ZIP64) return value;
        if (wide === extra) for (wide += 4; short(wide - 4) !== 1;) wide += short(wide - 2) + 4;
        return long((wide += 8) - 8);
      };
      const [size, packedSize, header] = [24, 20, 42].map((field) => widened(long(at + field)));
      const start = header + 30 + short(header + 26) + short(header + 28);
      entries.set(utf8toStringLoose(bytes.subarray(at + 46, extra)), {
        size,
        crc: long(at + 16),
        isStored: short(at + 10) === 0,
        packed: bytes.subarray(start, start + packedSize),
      });
      at = extra + short(at + 30) + short(at + 32);
    }
    return entries;
  } catch {
    return undefined;
  }
}

/** No real table or book packs this well. A cell of millions of quotes does, and exhausts the memory when it is parsed. */
export function isTooRepetitive({ size, packed }: ZipEntry, ratio: number): boolean {
  return size > Math.max(2 ** 20, packed.length * ratio);
}

/** At least so many of an entry's first bytes. Throws if it is damaged; the checksum is compared only for the whole. */
export function* unpack({ size, crc, isStored, packed }: ZipEntry, wanted = size): Steps<Uint8Array> {
  let bytes = packed;
  if (!isStored) {
    const [inflater, whole] = [new Inflate({ raw: true }), new Uint8Array(size)];
    let length = 0;
    inflater.onData = (piece: Uint8Array) => {
      whole.set(piece, length);
      length += piece.length;
    };
    for (let at = 0; at < packed.length && (length < wanted || wanted >= size); at += PACKED_PER_STEP) {
      yield length / size;
      inflater.push(packed.subarray(at, at + PACKED_PER_STEP), at + PACKED_PER_STEP >= packed.length);
    }
    bytes = whole.subarray(0, length);
  }
  if (wanted < size) return bytes.subarray(0, wanted);
  let sum = 0;
  for (let at = 0; at < bytes.length; at += SUMMED_PER_STEP) {
    yield 1;
    sum = CRC32.buf(bytes.subarray(at, at + SUMMED_PER_STEP), sum);
  }
  if (bytes.length !== size || sum >>> 0 !== crc) throw new Error('The zip is damaged');
  return bytes;
}
