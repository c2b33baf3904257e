import { writeFile } from "node:fs/promises";
import path from "node:path";
import { quote } from "shlex";
import { findProgram } from "../../scripts/lib/programs";
import { run } from "../../scripts/lib/run";
import { serveProgram } from "./inetd";
import { privateAccounts } from "./nss-wrapper";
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
}

/** Starts OpenSSH's server for the current user, with a scratch home and a key that signs in. */
export function startOpenSsh({ config, shell = true, ...options }: OpenSshOptions = {}) {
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
      return serveProgram(sshd, ["-i", "-e", ...args], hideGroups ? await privateAccounts(folder, home) : {});
    },
  });
}
