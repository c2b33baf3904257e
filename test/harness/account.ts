import { writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import { quote } from "shlex";
import { authorizeKey, homeEnvironment } from "../../dev/processes/scratch-home";
import { findProgram } from "../../scripts/lib/programs";
import { generateKeyFile } from "./ssh-keygen";

/**
 * Gives the current user an empty home and an authorized key inside `folder`. A server starts sessions in the
 * user's real home, so it must force `loginScript`, which moves to the scratch one and runs what was asked for.
 */
export async function makeAccount(folder: string, env: Record<string, string> = {}) {
  const home = path.join(folder, "home");
  const keyFile = path.join(folder, "user-key");
  const key = await generateKeyFile(keyFile);
  await authorizeKey(home, key.publicKey);

  const variables = { ...homeEnvironment(home), SHELL: findProgram("Bash", "bash"), ...env };
  const loginScript = path.join(folder, "login");
  const lines = [
    "#!/bin/sh",
    ...Object.entries(variables).map(([name, value]) => `export ${name}=${quote(value)}`),
    'cd "$HOME" || exit',
    '[ -z "$SSH_ORIGINAL_COMMAND" ] || exec "$SHELL" --norc -c "$SSH_ORIGINAL_COMMAND"',
    `exec env PS1='$ ' "$SHELL" --norc`,
  ];
  await writeFile(loginScript, `${lines.join("\n")}\n`, { mode: 0o700 });

  const authorize = (publicKey: string) => authorizeKey(home, publicKey);
  return { loginScript, account: { username: userInfo().username, home, keyFile, ...key, authorize } };
}
