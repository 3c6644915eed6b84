/** Returns the bytes of `arrayBuffer` as lowercase hexadecimal. */
export function encodeHex(arrayBuffer) {
  const bytes = new Uint8Array(arrayBuffer);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
