import { appendFile, mkdir } from "node:fs/promises";
import path from "node:path";

/** The environment of a shell whose home is a scratch folder. Only PATH comes from the real user. */
export function homeEnvironment(home: string): Record<string, string> {
  return {
    HOME: home,
    PATH: process.env.PATH ?? "/usr/bin:/bin",
    LANG: process.platform === "darwin" ? "en_US.UTF-8" : "C.UTF-8",
    // Keeps tmux away from the real user's sessions.
    TMUX_TMPDIR: path.dirname(home),
    BASH_SILENCE_DEPRECATION_WARNING: "1",
  };
}

/** Adds a line to the `authorized_keys` in a home. */
export async function authorizeKey(home: string, publicKey: string): Promise<void> {
  await mkdir(path.join(home, ".ssh"), { recursive: true, mode: 0o700 });
  await appendFile(path.join(home, ".ssh/authorized_keys"), `${publicKey.trim()}\n`, { mode: 0o600 });
}
