import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { LOOPBACK } from "../../dev/processes/ports";
import { findProgram } from "../../scripts/lib/programs";
import { startRealServer } from "./real-server";
import { generateKeyFile } from "./ssh-keygen";

interface RcloneOptions {
  /** Flags of `rclone serve sftp`, such as `["--read-only"]` or `["--vfs-cache-mode=writes"]`. */
  flags?: string[];
}

/** Runs its arguments until its standard input closes, so that the server cannot outlive the tests. */
const UNTIL_INPUT_CLOSES = 'exec 3<&0; (read -r _ <&3; kill -9 $$) 2>/dev/null & exec "$@"';

/**
 * Starts `rclone serve sftp` with a key that signs in. It serves the root folder, so that a path means the same to the
 * client as on disk. That makes `.` the root and not `home`. It hides symlinks, and makes up every mode and owner.
 */
export function startRclone({ flags = [] }: RcloneOptions = {}) {
  const rclone = findProgram("rclone", "rclone");

  return startRealServer(
    {},
    {
      generateHostKey: generateKeyFile,
      async serve({ folder, home, hostKeyFiles }) {
        const args = [
          `--addr=${LOOPBACK}:0`,
          `--authorized-keys=${home}/.ssh/authorized_keys`,
          ...hostKeyFiles.map((file) => `--key=${file}`),
          "--config=",
          `--cache-dir=${path.join(folder, "cache")}`,
          // Tests change files behind the server's back, which by default it would notice five minutes later.
          "--dir-cache-time=0",
          ...flags,
        ];
        const child = spawn("/bin/sh", ["-c", UNTIL_INPUT_CLOSES, "sh", rclone, "serve", "sftp", "/", ...args], {
          env: { HOME: home },
          stdio: ["pipe", "ignore", "pipe"],
        });
        const exited = once(child, "exit");
        let log = "";
        const port = await new Promise<number>((resolve, reject) => {
          child.stderr.on("data", (text) => {
            const listening = /listening on [\d.]+:(\d+)\n/.exec((log += text));
            if (listening) resolve(Number(listening[1]));
          });
          child.stderr.on("end", () => reject(new Error(`rclone did not start: ${log}`)));
        });
        return {
          host: LOOPBACK,
          port,
          log: () => log,
          async stop() {
            child.stdin.end();
            await exited;
          },
        };
      },
    },
  );
}
