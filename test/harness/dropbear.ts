import { spawnSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import { quote } from "shlex";
import { ScriptError } from "../../scripts/lib/main";
import { findProgram } from "../../scripts/lib/programs";
import { serveProgram } from "./inetd";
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
      const takesKeyFolder = /^-D\s/m.test(spawnSync(dropbear, ["-h"], { encoding: "utf8" }).stderr);
      return takesKeyFolder
        ? serveProgram(dropbear, [...args, "-D", path.join(home, ".ssh")])
        : serveProgram(dropbear, args, await environmentWithHome(folder, home));
    },
  });
}

/** Without `-D`, Dropbear reads keys only from the account's home. nss_wrapper shows it an account list of ours. */
async function environmentWithHome(folder: string, home: string) {
  const { username, uid, gid } = userInfo();
  const env = {
    LD_PRELOAD: "libnss_wrapper.so",
    NSS_WRAPPER_PASSWD: path.join(folder, "passwd"),
    NSS_WRAPPER_GROUP: path.join(folder, "group"),
  };
  await writeFile(env.NSS_WRAPPER_PASSWD, `${username}:x:${uid}:${gid}::${home}:/bin/sh\n`);
  await writeFile(env.NSS_WRAPPER_GROUP, `${username}:x:${gid}:\n`);

  const lookup = spawnSync(findProgram("getent", "getent"), ["passwd", username], { env, encoding: "utf8" });
  if (!lookup.stdout.includes(home)) throw new ScriptError("nss_wrapper (libnss-wrapper) is needed and was not found.");
  return env;
}
