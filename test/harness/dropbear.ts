import { spawnSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { quote } from "shlex";
import { findProgram } from "../../scripts/lib/programs";
import { serveProgram } from "./inetd";
import { privateAccounts } from "./nss-wrapper";
import { startRealServer, type RealServerOptions } from "./real-server";

/** Starts Dropbear for the current user, with a scratch home and a key that signs in. */
export function startDropbear(options: RealServerOptions = {}) {
  const dropbear = findProgram("Dropbear", "dropbear");
  const dropbearKey = findProgram("Dropbear", "dropbearkey");

  return startRealServer(options, {
    async generateHostKey(file, type) {
      const { stdout, stderr } = spawnSync(dropbearKey, ["-t", type, "-f", file], { encoding: "utf8" });
      const publicKey = /^(ssh|ecdsa)-.*\n/m.exec(stdout);
      if (!publicKey) throw new Error(`dropbearkey failed: ${stderr}`);
      await writeFile(`${file}.pub`, publicKey[0]);
    },
    async serve({ folder, home, loginScript, hostKeyFiles }) {
      const args = ["-i", "-s", "-m", "-c", quote(loginScript), ...hostKeyFiles.flatMap((file) => ["-r", file])];
      // A Dropbear too old for -D reads authorized keys only from the account's home.
      const takesKeyFolder = /^-D\s/m.test(spawnSync(dropbear, ["-h"], { encoding: "utf8" }).stderr);
      return takesKeyFolder
        ? serveProgram(dropbear, [...args, "-D", path.join(home, ".ssh")])
        : serveProgram(dropbear, args, await privateAccounts(folder, home));
    },
  });
}
