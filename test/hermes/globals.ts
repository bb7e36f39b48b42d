// What a phone has and this older VM lacks. Node gets the same clock and formats, so that the two can be compared.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text = '') {
    return new Uint8Array([...unescape(encodeURIComponent(text))].map((byte) => byte.charCodeAt(0)));
  }
}

export const clock = { day: '2027-02-01' };

const RealDate = Date;
function StoppedDate(...values) {
  return values.length > 0 ? new RealDate(...values) : new RealDate(`${clock.day}T17:00:00Z`);
}
Object.setPrototypeOf(StoppedDate, RealDate).prototype = RealDate.prototype;

function Formatter() {
  return { format: (value) => JSON.stringify(value) };
}

globalThis.TextDecoder ??= TextDecoder;
globalThis.TextEncoder ??= TextEncoder;
globalThis.Response ??= class {};
globalThis.print ??= console.log;
Object.assign(globalThis, {
  Date: StoppedDate,
  Intl: { DateTimeFormat: Formatter, NumberFormat: Formatter },
});
