import { AppError, hasCode } from "~/errors/app-error";
import { CONNECT_TIMEOUT_MS } from "~/connections/dialer";
import type { Session } from "~/session/session";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { SshConnection } from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";
import { FileCommands } from "./commands";
import { openAsRoot } from "./sudo";

/** Longer than the gap between two steps of a save or a transfer. */
const ROOT_LINGER_MS = 3000;
const PROBE_EVERY_MS = 30_000;

interface Opening {
  connection: SshConnection;
  sftp: Promise<Sftp>;
  commands: FileCommands;
  /** Why it was closed, for the jobs that were still using it. */
  cause?: unknown;
}

/** A session's files, as its user or as root. It lasts through reconnects, which an `Sftp` does not. */
export class FileAccess {
  /** Fires when `sftp()` may work again: the session has reconnected, or root has been unlocked. */
  readonly linkBack = new Emitter<void>();

  private opening: Opening | undefined;
  private callsUnderWay = 0;
  private released = false;
  private probing: ReturnType<typeof setInterval> | undefined;
  private closing: ReturnType<typeof setTimeout> | undefined;

  /** @param folderChanged Has a folder listed again, for the user and for root. */
  constructor(
    readonly session: Session,
    readonly isRoot: boolean,
    readonly folderChanged: (folder: RemotePath) => void,
  ) {
    session.status.subscribe((status, before) => {
      if (status.state !== "open" && this.opening) {
        this.drop(this.opening, new AppError(status.state === "reconnecting" ? "connectionLost" : "closed"));
      }
      if (status.state === "open" && before.state !== "open") this.linkBack.emit();
    });
  }

  /**
   * Ask again for each job, and never close the result. Rejects at once with `connectionLost` while the session is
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

  /** Throws `otherServer` unless the session still leads to the server whose key this is. */
  requireServer(hostKey: string | undefined): void {
    if (hostKey !== undefined && hostKey !== this.session.hostKey) throw new AppError("otherServer");
  }

  /** Starts root's server, and keeps it running until `release`. Rejects as `openAsRoot` does. */
  async unlock(password?: string): Promise<void> {
    // An opening that is under way has no password, and its failure is not this one's.
    await this.opening?.sftp.catch(() => {});
    await this.current(password);
    this.released = false;
    clearTimeout(this.closing);
    this.linkBack.emit();
  }

  /** Stops root's server once the jobs that are using it have finished. */
  release(): void {
    this.released = true;
    this.closeIfIdle();
  }

  private async current(password?: string): Promise<Sftp> {
    const { connection } = this.session;
    if (!connection) throw new AppError("connectionLost");
    if (this.opening?.connection !== connection) this.opening = this.open(connection, password);
    return this.opening.sftp;
  }

  private open(connection: SshConnection, password?: string): Opening {
    const spareConnection = () => this.session.dialSpare();
    const opened = this.isRoot
      ? openAsRoot(connection, spareConnection, password)
      : connection.openSftp({ spareConnection });
    const opening: Opening = {
      connection,
      sftp: opened.then((sftp) => intercept(sftp, (call) => this.watch(opening, call))),
      commands: new FileCommands(connection, this.isRoot ? { password } : undefined),
    };
    this.underWay(opened).catch(() => this.drop(opening));
    return opening;
  }

  /** An `Sftp` can end while its session lives on: it may run on a spare connection, and root's server starts once. */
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
    // With keep-alives off, nothing else would end a call on a link that has gone silent.
    if (this.callsUnderWay++ === 0) this.probing = setInterval(this.probe, PROBE_EVERY_MS);
    clearTimeout(this.closing);
    try {
      return await call;
    } finally {
      if (--this.callsUnderWay === 0) clearInterval(this.probing);
      this.closeIfIdle();
    }
  }

  private readonly probe = (): void => void this.session.connection?.probe(CONNECT_TIMEOUT_MS).catch(() => {});

  private closeIfIdle(): void {
    const { opening } = this;
    if (!opening || !this.released || this.callsUnderWay > 0) return;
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
