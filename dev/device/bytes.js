// Byte conversions that work in Node.js and in a browser.

export function decodeLatin1(bytes) {
  return new TextDecoder('latin1').decode(bytes);
}

export function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Returns a copy of `content`, which is a Uint8Array or text to encode as UTF-8. */
export function toBytes(content) {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

export function concatBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
