import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { KeyType } from "../../dev/processes/practice-settings";
import { describeKeyFile, generateKeyFile, sshKeygen } from "./ssh-keygen";
import { tempFolder } from "./temp-folder";

/** Makes a certificate authority that signs with ssh-keygen. `stop` deletes its files. */
export async function startAuthority(type: KeyType = "ed25519") {
  const folder = await tempFolder();
  const keyFile = path.join(folder.path, "authority");
  const { publicKey } = await generateKeyFile(keyFile, type);
  return {
    publicKey,
    publicKeyFile: `${keyFile}.pub`,
    ...(await describeKeyFile(`${keyFile}.pub`)),
    /** Makes a key for a user or a host. */
    async generateKey(keyType?: KeyType) {
      const file = path.join(folder.path, randomUUID());
      return { file, ...(await generateKeyFile(file, keyType)), ...(await describeKeyFile(`${file}.pub`)) };
    },
    /** `flags` are ssh-keygen's, such as `-h -n db.example -V -2d:-1d`. */
    async sign(key: { publicKey: string }, flags: string) {
      const file = path.join(folder.path, randomUUID());
      await writeFile(`${file}.pub`, key.publicKey);
      await sshKeygen("-q", "-s", keyFile, "-I", "ana@example.com", ...flags.split(" "), `${file}.pub`);
      return { file: `${file}-cert.pub`, text: await readFile(`${file}-cert.pub`, "utf8") };
    },
    stop: folder.remove,
  };
}
