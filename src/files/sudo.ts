import type { Sftp, SftpOptions } from "~/ssh/sftp";
import type { SshConnection } from "~/ssh/transport";

const SERVERS = ["/usr/lib/openssh", "/usr/libexec/openssh", "/usr/lib/ssh", "/usr/libexec"];

/** Runs the server's own sftp-server under sudo. */
export function openAsRoot(connection: SshConnection, options: SftpOptions, secret?: string): Promise<Sftp> {
  const script = `for d in ${SERVERS.join(" ")}; do if [ -x $d/sftp-server ]; then printf whelk-%s ready >&2; exec $d/sftp-server; fi; done`;
  const command = `sudo -S -p whelk-password: sh -c '${script}'`;
  return connection.openSftp({
    ...options,
    launch: { command, prompt: "whelk-password:", ready: "whelk-ready", secret },
  });
}
