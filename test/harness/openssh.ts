import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { quote } from "shlex";
import { LOOPBACK } from "../../dev/processes/ports";
import { findProgram } from "../../scripts/lib/programs";
import { run } from "../../scripts/lib/run";
import { serveProgram } from "./inetd";
import { privateAccounts } from "./nss-wrapper";
import { freePort } from "./ports";
import { startRealServer, type RealServerOptions } from "./real-server";
import { generateKeyFile } from "./ssh-keygen";

const SFTP_SERVERS = ["/usr/lib/openssh", "/usr/libexec/openssh", "/usr/lib/ssh", "/usr/libexec"].map((folder) =>
  path.join(folder, "sftp-server"),
);

interface OpenSshOptions extends RealServerOptions {
  /** `sshd_config` keywords, such as `{ MaxSessions: 1 }`. Null removes one, as in `{ Subsystem: null }`. */
  config?: Record<string, string | number | null>;
  /** False makes an account that has SFTP and no shell. */
  shell?: boolean;
  /** True has sshd do the listening itself, since only then does it apply MaxStartups. */
  daemon?: boolean;
}

/** Starts OpenSSH's server for the current user, with a scratch home and a key that signs in. */
export function startOpenSsh({ config, shell = true, daemon = false, ...options }: OpenSshOptions = {}) {
  const sshd = findProgram("OpenSSH's server", "sshd");
  const sftpServer = findProgram("OpenSSH's sftp-server", ...SFTP_SERVERS);

  return startRealServer(options, {
    generateHostKey: generateKeyFile,
    async serve({ folder, home, loginScript, hostKeyFiles }) {
      const keywords = {
        AuthorizedKeysFile: `"${home}/.ssh/authorized_keys"`,
        SetEnv: `"HOME=${home}"`,
        ForceCommand: shell ? quote(loginScript) : `internal-sftp -d ${home}`,
        Subsystem: `sftp ${sftpServer}`,
        PasswordAuthentication: "no",
        KbdInteractiveAuthentication: "no",
        PermitUserRC: "no",
        // The system's temporary folder is writable by all.
        StrictModes: "no",
        ...config,
      };
      const lines = Object.entries(keywords).map(([keyword, value]) => (value === null ? "" : `${keyword} ${value}\n`));
      const configFile = path.join(folder, "sshd_config");
      await writeFile(configFile, lines.join(""));

      const args = ["-f", configFile, ...hostKeyFiles.flatMap((file) => ["-h", file])];
      // Names a bad keyword, or the missing /run/sshd that root needs, before any test connects.
      await run(sshd, ["-t", ...args]);
      // sshd gives each terminal to the tty group if it sees one, which on some systems only root may do.
      const hideGroups = process.platform === "linux" && process.getuid?.() !== 0;
      const env = hideGroups ? await privateAccounts(folder, home) : {};
      return daemon ? serveAsDaemon(sshd, args, env) : serveProgram(sshd, ["-i", "-e", ...args], env);
    },
  });
}

async function serveAsDaemon(sshd: string, args: string[], env: NodeJS.ProcessEnv): ReturnType<typeof serveProgram> {
  const port = await freePort();
  const options = ["-o", `ListenAddress=${LOOPBACK}:${port}`, "-o", "PidFile=none"];
  const child = spawn(sshd, ["-D", "-e", ...options, ...args], { env, stdio: ["ignore", "ignore", "pipe"] });
  const exited = once(child, "exit");
  let log = "";
  await new Promise((resolve, reject) => {
    child.stderr.on("data", (text) => (log += text).includes("Server listening") && resolve(undefined));
    child.once("exit", () => reject(new Error(`sshd ended: ${log}`)));
  });
  return {
    host: LOOPBACK,
    port,
    log: () => log,
    connectionCount: () =>
      spawnSync("pgrep", ["-P", String(child.pid)], { encoding: "utf8" }).stdout.split("\n").length - 1,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
