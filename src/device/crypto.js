import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { encodeHex } from './encodeHex.js';

export const crypto = {
  computeSha256: async (bytes) => encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
