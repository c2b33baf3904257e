import path from "node:path";
import type { KeyType } from "../../dev/processes/practice-settings";
import { makeAccount } from "./account";
import type { serveProgram } from "./inetd";
import { describeKeyFile } from "./ssh-keygen";
import { tempFolder } from "./temp-folder";

export type RealServer = Awaited<ReturnType<typeof startRealServer<Awaited<ReturnType<typeof serveProgram>>>>>;

export interface RealServerOptions {
  /** Default: Ed25519 alone. */
  hostKeyTypes?: KeyType[];
  /** Added to the environment of shells and commands. */
  env?: Record<string, string>;
}

interface Listening {
  host: string;
  port: number;
  stop(): Promise<void>;
}

interface Software<Server> {
  /** Writes a key to `file`, and its public half to `file.pub`. */
  generateHostKey(file: string, type: KeyType): Promise<unknown>;
  serve(paths: {
    folder: string;
    home: string;
    loginScript: string;
    userKeyFile: string;
    hostKeyFiles: string[];
  }): Promise<Server>;
}

/** Runs somebody else's SSH server out of a temporary folder, which `stop` deletes. */
export async function startRealServer<Server extends Listening>(
  { hostKeyTypes = ["ed25519"], env }: RealServerOptions,
  software: Software<Server>,
) {
  const { path: folder, remove } = await tempFolder();
  try {
    const { account, loginScript } = await makeAccount(folder, env);
    const keyFile = (type: KeyType) => path.join(folder, `host-key-${type}`);
    await Promise.all(hostKeyTypes.map((type) => software.generateHostKey(keyFile(type), type)));
    const hostKeyFiles = hostKeyTypes.map(keyFile);
    const hostKeys = await Promise.all(hostKeyFiles.map((file) => describeKeyFile(`${file}.pub`)));
    const server = await software.serve({
      folder,
      home: account.home,
      loginScript,
      userKeyFile: account.keyFile,
      hostKeyFiles,
    });
    return {
      ...server,
      ...account,
      /** In the order of `hostKeyTypes`. `hostKey` and `fingerprint` are those of the first. */
      hostKeys,
      hostKey: hostKeys[0]!,
      fingerprint: hostKeys[0]!.fingerprint,
      stop: () => server.stop().then(remove),
    };
  } catch (error) {
    await remove();
    throw error;
  }
}
