import { spawnSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import { ScriptError } from "../../scripts/lib/main";
import { findProgram } from "../../scripts/lib/programs";

/** An environment in which a Linux program sees no account or group but the current user's, living at `home`. */
export async function privateAccounts(folder: string, home: string) {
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
