import { writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import { LOOPBACK } from "../../dev/processes/ports";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { serveProgram } from "./inetd";
import { startRealServer } from "./real-server";
import { exportPublicKey, generateKeyFile } from "./ssh-keygen";

interface ProFtpdOptions {
  /** Lines of `proftpd.conf`, such as `["HiddenStores on"]` or `["<Limit MKD>", "DenyAll", "</Limit>"]`. */
  config?: string[];
}

/** Starts ProFTPD's mod_sftp for the current user, with a scratch home and a key that signs in. It runs no commands. */
export function startProFtpd({ config = [] }: ProFtpdOptions = {}) {
  const proftpd = findProgram("ProFTPD", "proftpd");

  return startRealServer(
    {},
    {
      generateHostKey: generateKeyFile,
      async serve({ folder, home, userKeyFile, hostKeyFiles }) {
        const { username, uid, gid } = userInfo();
        const [accounts, keys, configFile] = ["accounts", "keys", "proftpd.conf"].map((name) =>
          path.join(folder, name),
        );
        await writeFile(accounts, `${username}:x:${uid}:${gid}::${home}:/bin/sh\n`, { mode: 0o600 });
        await writeFile(keys, await exportPublicKey(userKeyFile));
        const lines = [
          "ServerType inetd",
          "LoadModule mod_sftp.c",
          // These keep it from the system's own files, and from looking up any name.
          "ControlsEngine off",
          "DelayTable none",
          "ScoreboardFile none",
          "TransferLog none",
          "WtmpLog off",
          "UseIPv6 off",
          "UseReverseDNS off",
          `SystemLog ${folder}/log`,
          "AuthOrder mod_auth_file.c",
          `AuthUserFile ${accounts}`,
          "RootLogin on",
          "UseFtpUsers off",
          "RequireValidShell off",
          "SFTPEngine on",
          `SFTPAuthorizedUserKeys file:${keys}`,
          ...hostKeyFiles.map((file) => `SFTPHostKey ${file}`),
          // Debian's default configuration has these two.
          ...["AllowOverwrite on", "Umask 022 022"].filter((line) => !config.some(hasKeywordOf(line))),
          ...config,
        ];
        await writeFile(configFile, `${lines.join("\n")}\n`);

        const args = ["-c", configFile, "-S", LOOPBACK];
        // This names a bad line or a missing mod_sftp before any test connects.
        await capture(proftpd, ["--configtest", ...args]);
        return serveProgram(proftpd, args);
      },
    },
  );
}

const hasKeywordOf = (line: string) => (other: string) => other.split(" ")[0] === line.split(" ")[0];
