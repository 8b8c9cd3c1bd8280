// Globals that React Native's Hermes has and the older command-line Hermes lacks.

class Utf8Encoder {
  encode(text: string): Uint8Array {
    const byteString = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(byteString.length);
    for (let index = 0; index < bytes.length; index += 1) bytes[index] = byteString.charCodeAt(index);
    return bytes;
  }
}

class Utf8Decoder {
  /** Throws on invalid UTF-8, as a fatal `TextDecoder` does. */
  decode(bytes: Uint8Array): string {
    const byteString = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    return decodeURIComponent(escape(byteString)).replace(/^\uFEFF/, '');
  }
}

function getElementAt<Element>(this: Element[], index: number): Element | undefined {
  return this[index < 0 ? this.length + index : index];
}

function settleAll(values: unknown[]): Promise<object[]> {
  return Promise.all(
    values.map((input) =>
      Promise.resolve(input).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason: unknown) => ({ status: 'rejected', reason }),
      ),
    ),
  );
}

Object.assign(Promise, { allSettled: settleAll });
Object.assign(globalThis, { global: globalThis, TextEncoder: Utf8Encoder, TextDecoder: Utf8Decoder });
Reflect.defineProperty(Array.prototype, 'at', { value: getElementAt, writable: true, configurable: true });

export {};
