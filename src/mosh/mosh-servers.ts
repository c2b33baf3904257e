import { toUint8Array } from "js-base64";
import { quote } from "shlex";
import type { HostConnection } from "~/connections/host-connection";
import { AppError, hasCode } from "~/errors/app-error";
import { ADD_LOGIN_PATH, throughSh } from "~/ssh/through-sh";
import type { ShellOptions, SshTransport } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { MoshServerRecord } from "~/store/mosh-servers";
import { MoshShell } from "./mosh-shell";

/** The wait for the first datagram is this, plus as long as the server took to start, which grows with the round trip. */
const FIRST_REPLY_MS = 3000;
const GONE_CHECK_MS = 10_000;
/** A server ends by itself after a week without its client, in case Whelk never connects to the host again. */
const ABANDONED_SECONDS = 7 * 24 * 60 * 60;
const NOT_INSTALLED = "whelk-no-mosh-server";

/** This is why a tab that should use Mosh uses SSH. */
export type MoshFallback = "moshMissing" | "moshNoLocale" | "moshNoUdp" | "moshJumpHost" | "moshFailed";

/** This starts mosh-server over SSH, and records each server until it is known to have ended. */
export class MoshServers {
  /** The key is the id of the server's record. A server whose record is not here has been left behind. */
  private readonly shells = new Map<string, MoshShell>();

  constructor(
    private readonly transport: SshTransport,
    private readonly store: Store,
    private readonly newId: () => string,
  ) {}

  /** Opens a shell over Mosh, or says why it cannot. It also ends the servers that were left behind on the host. */
  async openShell(connection: HostConnection, { command, ...size }: ShellOptions): Promise<MoshShell | MoshFallback> {
    // Behind a jump host, the same address may be another machine when it is dialled directly.
    const address = (await connection.ssh?.details())?.address;
    if (connection.jumpHosts.length > 0) return "moshJumpHost";
    if (!address) throw new AppError("connectionLost");

    const { host } = connection;
    const id = this.newId();
    const records = this.store.moshServers.all().filter((record) => !this.shells.has(record.id));
    const leftBehind = records.filter(({ hostId }) => hostId === host.id);
    const startedAt = Date.now();
    const script = [...leftBehind.map(stopScript), startScript(id, command)].join("; ");
    const { stdout, stderr } = await connection.exec(throughSh(script)).catch((error: unknown) => {
      if (!hasCode(error, "shellRefused")) throw error;
      return { stdout: "", stderr: "" };
    });
    this.forget([...leftBehind, ...records.filter(({ hostId }) => !this.store.hosts.get(hostId))]);

    const [, port, key] = /MOSH CONNECT (\d{1,5}) ([A-Za-z0-9+/]{22})\s/.exec(stdout) ?? [];
    const pid = Number(/detached, pid = (\d{1,9})/.exec(stdout + stderr)?.[1]);
    if (stdout.trimEnd().endsWith(NOT_INSTALLED)) return "moshMissing";
    if (!key || !(pid > 1)) return stderr.includes("needs a UTF-8") ? "moshNoLocale" : "moshFailed";
    const socket = await this.transport.openMoshSocket(toUint8Array(key));
    // The name is for a network that has no route to the address, such as one with IPv6 only.
    const dial = (): Promise<void> =>
      socket.dial(address, Number(port)).catch(() => socket.dial(host.host, Number(port)));
    const shell = new MoshShell(socket, dial, size);
    const record = { id, hostId: host.id, pid };
    this.follow(shell, record, connection, address);
    // A server that no datagram has reached exits within a minute, so the record is in time.
    ifStorable(() => this.store.moshServers.put(record));

    if (await resolvesWithin(shell.connected, FIRST_REPLY_MS + Math.min(Date.now() - startedAt, FIRST_REPLY_MS))) {
      return shell;
    }
    shell.abandon(new AppError("unreachable"));
    return "moshNoUdp";
  }

  /** Call this when the network has changed or the app has come forward. */
  redialAll(): void {
    for (const shell of this.shells.values()) shell.redial();
  }

  /** Over UDP, a server that a reboot has ended looks like a bad network. So during a silence, SSH is asked. */
  private follow(shell: MoshShell, record: MoshServerRecord, connection: HostConnection, address: string): void {
    let timer: ReturnType<typeof setInterval> | undefined;
    const endIfGone = async (): Promise<void> => {
      const { ssh } = connection;
      if (!ssh || ssh.stalled || (await ssh.details()).address !== address) return;
      const { stdout } = await connection.exec(throughSh(`kill -0 ${record.pid} || echo gone-${record.id}`));
      if (stdout.includes(`gone-${record.id}`)) shell.abandon(new AppError("connectionLost"));
    };
    shell.status.subscribe(({ silentSince }, before) => {
      if (silentSince === null) clearInterval(timer);
      else if (before.silentSince === null) timer = setInterval(() => void endIfGone().catch(() => {}), GONE_CHECK_MS);
    });

    this.shells.set(record.id, shell);
    void shell.finished.then((serverEnded) => {
      clearInterval(timer);
      this.shells.delete(record.id);
      // If SSH is down too, the record stays for the host's next shell.
      if (serverEnded) this.forget([record]);
      else this.stop(connection, record).catch(() => {});
    });
  }

  private async stop(connection: HostConnection, record: MoshServerRecord): Promise<void> {
    await connection.exec(throughSh(stopScript(record)));
    this.forget([record]);
  }

  private forget(records: MoshServerRecord[]): void {
    for (const { id } of records) ifStorable(() => this.store.moshServers.remove(id));
  }
}

/** `id` goes into an argument that has no effect, by which `stopScript` knows the process. */
function startScript(id: string, command: string | undefined): string {
  const start = `mosh-server new -s -c 256 -l ${quote(`WHELK=${id}`)}${command ? ` -- sh -c ${quote(command)}` : ""}`;
  return [
    ADD_LOGIN_PATH,
    `command -v mosh-server >/dev/null || { echo ${NOT_INSTALLED}; exit; }`,
    `export MOSH_SERVER_NETWORK_TMOUT="\${MOSH_SERVER_NETWORK_TMOUT:-${ABANDONED_SECONDS}}"`,
    `start() { ${start} && exit; }; start`,
    // Only the character set is changed, and only if the account's own is not UTF-8.
    "for LC_CTYPE in C.UTF-8 en_US.UTF-8 $(locale -a | grep -i utf | head -n 1); do export LC_CTYPE; start; done",
  ].join("; ");
}

/** The process id may since have gone to another process. BusyBox's `ps` has no `-p`, and the BSDs have no /proc. */
function stopScript({ id, pid }: MoshServerRecord): string {
  const commandLine = `{ cat /proc/${pid}/cmdline || ps -ww -o args= -p ${pid}; } 2>/dev/null`;
  return `${commandLine} | xargs -0 echo | grep -qF ${quote(`WHELK=${id}`)} && kill ${pid}`;
}

function resolvesWithin(promise: Promise<void>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void promise.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}
