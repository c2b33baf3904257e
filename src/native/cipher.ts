import * as Crypto from "expo-crypto";
import type { Cipher } from "~/services/security";

export const cipher: Cipher = {
  randomId: () => Crypto.randomUUID(),

  // Not getRandomBytes: it returns Math.random output in debug builds.
  randomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),

  async sha256(bytes) {
    const digest = await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
  },

  async seal(key, plain) {
    const sealed = await Crypto.aesEncryptAsync(plain, await Crypto.AESEncryptionKey.import(key));
    return sealed.combined();
  },

  async open(key, sealed) {
    const data = Crypto.AESSealedData.fromCombined(sealed);
    const plain = await Crypto.aesDecryptAsync(data, await Crypto.AESEncryptionKey.import(key));
    // Expo returns the cipher's whole buffer, in which older Android versions leave room for the tag.
    return plain.slice(0, sealed.length - data.ivSize - data.tagSize);
  },
};
