import { createHash, randomBytes } from "node:crypto";

import { AppError } from "~/errors/app-error";
import type { KeyInfo, KeyTools } from "~/ssh/keys";

const BEGIN = "-----BEGIN OPENSSH PRIVATE KEY-----";
const END = "-----END OPENSSH PRIVATE KEY-----";

/** Its keys wear OpenSSH's armour around plain JSON, so it opens only those that it made. */
export const fakeKeys: KeyTools = {
  async generate({ algo, passphrase }) {
    const blob = randomBytes(51);
    const info = {
      algo,
      publicKey: `ssh-${algo} ${blob.toString("base64")}`,
      fingerprint: `SHA256:${createHash("sha256").update(blob).digest("base64").replace("=", "")}`,
      encrypted: Boolean(passphrase),
    };
    return wrap(info, passphrase);
  },

  async inspect(privateKey, passphrase) {
    const key = unwrap(privateKey);
    if (key.passphrase && key.passphrase !== passphrase) {
      throw new AppError(passphrase ? "wrongPassphrase" : "passphraseNeeded");
    }
    return key.info;
  },

  async sign({ privateKey, passphrase }, algorithm, data) {
    const { fingerprint } = await this.inspect(privateKey, passphrase);
    return new Uint8Array(createHash("sha256").update(`${fingerprint} ${algorithm}`).update(data).digest());
  },

  encrypt: async (privateKey, passphrase) => wrap({ ...unwrap(privateKey).info, encrypted: true }, passphrase),

  async derive(passphrase, salt, { length }) {
    if (salt.length < 16) throw new AppError("badRequest");
    return new Uint8Array(createHash("shake256", { outputLength: length }).update(salt).update(passphrase).digest());
  },
};

function wrap(info: KeyInfo, passphrase?: string) {
  const body = Buffer.from(JSON.stringify({ info, passphrase })).toString("base64");
  return { ...info, privateKey: `${BEGIN}\n${body.replace(/.{1,70}/g, "$&\n")}${END}\n` };
}

function unwrap(privateKey: string): { info: KeyInfo; passphrase?: string } {
  const body = new RegExp(`${BEGIN}\n([^-]+)${END}`).exec(privateKey)?.[1] ?? "";
  try {
    return JSON.parse(Buffer.from(body, "base64").toString()) as ReturnType<typeof unwrap>;
  } catch {
    throw new AppError("keyInvalid");
  }
}
