import { AppError, hasCode } from "~/errors/app-error";
import type { HostConnection } from "~/connections/host-connection";
import type { Lease, LeaseOptions } from "~/connections/lease";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { SshConnection } from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";
import { FileCommands } from "./commands";
import { openAsRoot } from "./sudo";

/** Root's server outlasts its last holder by this long, which bridges the gap from unlocking it to holding it. */
const ROOT_LINGER_MS = 3000;

interface Opening {
  sftp: Promise<Sftp>;
  commands: FileCommands;
  /** Why it was closed, for the jobs that were still using it. */
  cause?: unknown;
}

/** This class holds the files of one connection, which all its tabs and transfers share. */
export class HostFiles {
  /** This fires with a folder whose contents Whelk has changed, as either account. */
  readonly changed = new Emitter<RemotePath>();
  readonly user: FileAccess;
  readonly root: FileAccess;

  constructor(connection: HostConnection) {
    const announce = (folder: RemotePath) => this.changed.emit(folder);
    this.user = new FileAccess(connection, false, announce);
    this.root = new FileAccess(connection, true, announce);
  }
}

/** This class reaches a host's files as its user or as root. It lasts through reconnects, which an `Sftp` does not. */
export class FileAccess {
  /** This fires when `sftp()` may have begun to work: the connection has opened, or root has been unlocked. */
  readonly opened = new Emitter<void>();

  private opening: Opening | undefined;
  private callsUnderWay = 0;
  private holders = 0;
  private closing: ReturnType<typeof setTimeout> | undefined;

  /** @param folderChanged This has a folder listed again, for the user and for root. */
  constructor(
    readonly connection: HostConnection,
    readonly isRoot: boolean,
    readonly folderChanged: (folder: RemotePath) => void,
  ) {
    connection.status.subscribe((status, before) => {
      if (status.state !== "open" && this.opening) {
        this.drop(this.opening, new AppError(status.state === "closed" ? "closed" : "connectionLost"));
      }
      if (status.state === "open" && before.state !== "open") this.opened.emit();
    });
  }

  /** Keeps the host connected, and root's server running, until the lease is released. */
  hold(options: LeaseOptions): Lease {
    const lease = this.connection.lease(options);
    this.holders++;
    clearTimeout(this.closing);
    lease.signal.addEventListener("abort", () => {
      this.holders--;
      this.closeIfIdle();
    });
    return lease;
  }

  /**
   * Ask again for each job, and never close the result. Rejects at once with `connectionLost` while the host is
   * down. sudo's password goes with root's server, so after a reconnect root may reject with `secretNeeded`.
   */
  sftp(): Promise<Sftp> {
    return this.current();
  }

  /**
   * Gives a way to run commands as this account, if they see the file or folder at `path` as SFTP does. It resolves
   * with undefined on an SFTP-only account, a chroot, a gateway or Windows. Each call costs two round trips.
   */
  async commandsFor(path: RemotePath): Promise<FileCommands | undefined> {
    const sftp = await this.sftp();
    const commands = this.opening?.commands;
    return (await commands?.seeSameFile(sftp, path)) ? commands : undefined;
  }

  /** Until the result is called, this account's commands share one shell, in which each costs a single round trip. */
  holdShell(): () => void {
    return this.opening?.commands.hold() ?? (() => {});
  }

  /** Throws `otherServer` unless the connection leads to the server whose key this is. */
  requireServer(hostKey: string | undefined): void {
    if (hostKey !== undefined && hostKey !== this.connection.hostKey) throw new AppError("otherServer");
  }

  /** Starts root's server, which runs for as long as something holds it. Rejects as `openAsRoot` does. */
  async unlock(password?: string): Promise<void> {
    // An opening that is under way has no password, and its failure is not this one's.
    await this.opening?.sftp.catch(() => {});
    await this.current(password);
    this.closeIfIdle();
    this.opened.emit();
  }

  private async current(password?: string): Promise<Sftp> {
    const { ssh } = this.connection;
    if (!ssh) throw new AppError("connectionLost");
    return (this.opening ??= this.open(ssh, password)).sftp;
  }

  /** Commands run on `first` alone, since none of them is worth a further sign-in. */
  private open(first: SshConnection, password?: string): Opening {
    const opened = this.connection.withChannel((ssh) => (this.isRoot ? openAsRoot(ssh, password) : ssh.openSftp()));
    const opening: Opening = {
      sftp: opened.then((sftp) => intercept(sftp, (call) => this.watch(opening, call))),
      commands: new FileCommands(first, this.isRoot ? { password } : undefined),
    };
    this.underWay(opened).catch(() => this.drop(opening));
    return opening;
  }

  /** An `Sftp` can end while its host stays connected: it may run on a spare connection, and root's server starts once. */
  private async watch(opening: Opening, call: Promise<unknown>): Promise<unknown> {
    try {
      return await this.underWay(call);
    } catch (error) {
      const rootGone = this.isRoot && hasCode(error, "sftpEnded", "sftpMalformed");
      if (rootGone || hasCode(error, "connectionLost", "closed", "noChannel", "sftpUnavailable")) {
        this.drop(opening, error);
      }
      throw hasCode(error, "closed") ? (opening.cause ?? error) : error;
    }
  }

  private async underWay(call: Promise<unknown>): Promise<unknown> {
    this.callsUnderWay++;
    clearTimeout(this.closing);
    try {
      return await this.connection.prober.watch(call);
    } finally {
      this.callsUnderWay--;
      this.closeIfIdle();
    }
  }

  private closeIfIdle(): void {
    const { opening } = this;
    if (!opening || !this.isRoot || this.holders + this.callsUnderWay > 0) return;
    clearTimeout(this.closing);
    this.closing = setTimeout(() => this.drop(opening), ROOT_LINGER_MS);
  }

  private drop(opening: Opening, cause?: unknown): void {
    if (this.opening !== opening) return;
    opening.cause = cause;
    this.opening = undefined;
    clearTimeout(this.closing);
    opening.sftp.then((sftp) => sftp.close()).catch(() => {});
  }
}

/** Passes the outcome of every method through `watch`. */
function intercept(sftp: Sftp, watch: (call: Promise<unknown>) => Promise<unknown>): Sftp {
  return new Proxy(sftp, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      return typeof member === "function" ? (...args: unknown[]) => watch(member.apply(target, args)) : member;
    },
  });
}
