import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import ssh2 from "ssh2";

interface Script {
  banner?: string;
  onAttempt: (attempt: ssh2.AuthContext) => void;
}

/**
 * Starts the ssh2 library's server, whose sign-in the test decides. It does what OpenSSH and Dropbear never do, such as
 * waiting after a banner. Its shell prints nothing.
 */
export async function startScriptedServer({ banner, onAttempt }: Script) {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const hostKeys = [privateKey.export({ type: "sec1", format: "pem" })];
  const server = new ssh2.Server({ hostKeys, banner }, (client) => {
    client.on("error", () => {}).on("authentication", onAttempt);
    client.on("session", (accept) =>
      accept()
        .on("pty", (grant) => grant?.())
        .on("shell", (start) => start()),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { host: "127.0.0.1", port: (server.address() as AddressInfo).port, stop: async () => void server.close() };
}
