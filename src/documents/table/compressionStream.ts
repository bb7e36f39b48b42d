import { Deflate } from 'fflate';

/**
 * Hermes has no CompressionStream, and without one hucre packs a workbook with code of its own that takes several
 * times as long as all the rest. This one does raw deflate, which is all that hucre asks for.
 */
class DeflateStream {
  readonly readable: ReadableStream<Uint8Array>;
  readonly writable: WritableStream<Uint8Array>;

  constructor() {
    const deflate = new Deflate({ level: 1 });
    ({ readable: this.readable, writable: this.writable } = new TransformStream<Uint8Array, Uint8Array>({
      start: (output) => void (deflate.ondata = (packed) => output.enqueue(packed)),
      transform: (chunk) => deflate.push(chunk),
      flush: () => deflate.push(new Uint8Array(), true),
    }));
  }
}

export function provideCompressionStream(): void {
  globalThis.CompressionStream ??= DeflateStream as unknown as typeof CompressionStream;
}
