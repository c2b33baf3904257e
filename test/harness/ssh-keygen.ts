import { readFile } from "node:fs/promises";
import type { KeyType } from "../../dev/processes/practice-settings";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";

export const sshKeygen = (...args: string[]) => capture(findProgram("OpenSSH's client", "ssh-keygen"), args);

/** Has OpenSSH write a new key to `file`, and its public half to `file.pub`. */
export async function generateKeyFile(file: string, type: KeyType = "ed25519") {
  await sshKeygen("-q", "-t", type, ...(type === "rsa" ? ["-b", "2048"] : []), "-N", "", "-C", "", "-f", file);
  return { privateKey: await readFile(file, "utf8"), publicKey: (await readFile(`${file}.pub`, "utf8")).trim() };
}

/** A public key file's type, and its fingerprint according to `ssh-keygen -l`. */
export async function describeKeyFile(file: string) {
  const [algo] = (await readFile(file, "utf8")).split(" ");
  const [, fingerprint] = (await sshKeygen("-l", "-f", file)).split(" ");
  return { algo: algo!, fingerprint: fingerprint! };
}

/** The public half of a key file, in the format of RFC 4716. */
export const exportPublicKey = async (file: string) => `${(await sshKeygen("-e", "-f", `${file}.pub`)).trim()}\n`;
