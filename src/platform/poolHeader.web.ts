// The header that expo-sqlite puts on each file of its pool; see its web/wa-sqlite/AccessHandlePoolVFS.js.
export const HEADER_BYTES = 4096;

/** A path of up to 512 bytes and 4 bytes of flags come first, then their digest. */
const DIGEST_OFFSET = 516;

export type PoolHeader = { kind: 'named'; path: string } | { kind: 'free' | 'damaged' };

/** The library's variant of the cyrb53 hash. */
function digestOf(bytes: Uint8Array): number[] {
  let low = 0xdeadbeef;
  let high = 0x41c6ce57;
  for (const byte of bytes) {
    low = Math.imul(low ^ byte, 2654435761);
    high = Math.imul(high ^ byte, 1597334677);
  }
  const mix = (a: number, b: number) =>
    (Math.imul(a ^ (a >>> 16), 2246822507) ^ Math.imul(b ^ (b >>> 13), 3266489909)) >>> 0;
  low = mix(low, high);
  return [low, mix(high, low)];
}

export function parseHeader(header: ArrayBuffer): PoolHeader {
  const pathAndFlags = new Uint8Array(header, 0, DIGEST_OFFSET);
  // Whatever its digest: a tab can close between the library's two writes as it frees a file.
  if (pathAndFlags.every((byte) => byte === 0)) return { kind: 'free' };
  const stored = new Uint32Array(header, DIGEST_OFFSET, 2);
  if (digestOf(pathAndFlags).some((word, index) => word !== stored[index])) return { kind: 'damaged' };
  return { kind: 'named', path: new TextDecoder().decode(pathAndFlags.subarray(0, pathAndFlags.indexOf(0))) };
}
