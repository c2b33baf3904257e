import type { Session } from "~/session/session";
import { isSshError, SshError } from "~/ssh/errors";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { SshConnection } from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";
import { openAsRoot } from "./sudo";

interface Opening {
  connection: SshConnection;
  sftp: Promise<Sftp>;
}

/** A session's files, as its user or as root. It lasts through reconnects, which an `Sftp` does not. */
export class FileAccess {
  /** Fires when `sftp()` may work again: the session has reconnected, or sudo has been given its password anew. */
  readonly linkBack = new Emitter<void>();
  private opening: Opening | undefined;

  /** @param folderChanged Has the listings of a folder read again, for the user and for root. */
  constructor(
    readonly session: Session,
    readonly isRoot: boolean,
    readonly folderChanged: (folder: RemotePath) => void,
  ) {
    session.status.subscribe((status, before) => {
      if (status.state === "open" && before.state !== "open") this.linkBack.emit();
    });
  }

  /**
   * Ask again for each job, and never close the result. Rejects at once with `connectionLost` while the session is
   * down. sudo's password is not kept, so after a reconnect root may reject with `secretNeeded`.
   */
  sftp(): Promise<Sftp> {
    return this.current();
  }

  /** Starts root's server with sudo's password. */
  async unlock(password: string): Promise<void> {
    await this.opening?.sftp.catch(() => {});
    await this.current(password);
    this.linkBack.emit();
  }

  private async current(password?: string): Promise<Sftp> {
    const { connection } = this.session;
    if (!connection) throw new SshError("connectionLost");
    if (this.opening?.connection !== connection) this.opening = this.open(connection, password);
    return this.opening.sftp;
  }

  private open(connection: SshConnection, password?: string): Opening {
    const options = { spareConnection: () => this.session.dialSpare() };
    const opened = this.isRoot ? openAsRoot(connection, options, password) : connection.openSftp(options);
    const forget = () => {
      if (this.opening === opening) this.opening = undefined;
    };
    const opening: Opening = { connection, sftp: opened.then((sftp) => watch(sftp, forget)) };
    opening.sftp.catch(forget);
    return opening;
  }
}

/** An `Sftp` can end while its session lives on: it may run on a spare connection, or under sudo. */
function watch(sftp: Sftp, onEnded: () => void): Sftp {
  const check = (error: unknown) => {
    if (isSshError(error, "connectionLost", "closed", "sftpUnavailable", "sftpMalformed", "noChannel")) {
      onEnded();
      void sftp.close();
    }
    throw error;
  };
  return new Proxy(sftp, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      return typeof member === "function" ? (...args: unknown[]) => member.apply(target, args).catch(check) : member;
    },
  });
}
