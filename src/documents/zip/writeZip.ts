import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { Deflate, Z_FINISH, Z_SYNC_FLUSH } from 'pako';

/** A zip can't hold a date before 1980, which a phone's clock can show. */
const ZIP_DATE = '2000-06-15';
/** As quick as the lowest on a sheet's markup. The next takes three times as long. */
export const COMPRESSION_LEVEL = 3;

/** Just under the packer's window. Sliding that costs an interpreter as much as the packing, so each piece starts afresh. */
const PIECE_BYTES = 65_000;

/** Only the last piece ends the stream, so that those of an entry join up. */
function deflatePiece(
  piece: Uint8Array,
  level: number,
  isLast: boolean,
  onData: (packed: Uint8Array) => void,
): void {
  const deflater = new Deflate({ raw: true, level, memLevel: 6 });
  deflater.onData = (packed: Uint8Array) => onData(packed.slice());
  deflater.push(piece, isLast ? Z_FINISH : Z_SYNC_FLUSH);
}

export interface EntryWriter {
  write(piece: string | Uint8Array): void;
  /** Gives the entry's CRC-32. */
  end(piece?: string | Uint8Array): number;
}

/** A zip that is packed piece by piece. Each entry must end before the next is added. */
export class ZipWriter {
  private readonly pieces: Uint8Array[] = [];
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.pieces.push(piece);
  });

  /** Packing only every so many pieces trades size for time. */
  add(name: string, { isPacked = true, packsEvery = 1 } = {}): EntryWriter {
    // fflate only frames the entry: its own packer and checksum take twice as long on an interpreter.
    const entry: ZipInputFile = {
      filename: name,
      compression: isPacked ? 8 : 0,
      size: 0,
      crc: 0,
      mtime: ZIP_DATE,
    };
    this.zip.add(entry);
    const emit = (data: Uint8Array, isLast = false) =>
      entry.ondata!(null, data as Uint8Array<ArrayBuffer>, isLast);
    const piece = new Uint8Array(isPacked ? PIECE_BYTES : 0);
    let filled = 0;
    let pieces = 0;
    function write(content: string | Uint8Array): void {
      const bytes = typeof content === 'string' ? utf8fromStringLoose(content) : content;
      entry.crc = CRC32.buf(bytes, entry.crc);
      entry.size += bytes.length;
      if (!isPacked) return emit(bytes);
      for (let at = 0; at < bytes.length;) {
        const taken = bytes.subarray(at, (at += PIECE_BYTES - filled));
        piece.set(taken, filled);
        filled = (filled + taken.length) % PIECE_BYTES;
        if (filled === 0)
          deflatePiece(piece, ++pieces % packsEvery === 0 ? COMPRESSION_LEVEL : 0, false, emit);
      }
    }
    return {
      write,
      end(content = '') {
        write(content);
        if (isPacked) deflatePiece(piece.subarray(0, filled), COMPRESSION_LEVEL, true, emit);
        emit(new Uint8Array(), true);
        return entry.crc >>> 0;
      },
    };
  }

  end(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(this.pieces.reduce((length, piece) => length + piece.length, 0));
    let at = 0;
    for (const piece of this.pieces) {
      bytes.set(piece, at);
      at += piece.length;
    }
    return bytes;
  }
}
