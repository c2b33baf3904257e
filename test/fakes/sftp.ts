import { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { RemotePath, Sftp, SftpOptions } from "~/ssh/sftp";

import { FakeAccount } from "./sftp-account";
import { createFakeClient, type Step } from "./sftp-client";
import { FAKE_USER, FakeDisk, ROOT_USER } from "./sftp-disk";

/**
 * An SFTP server in memory, whose files outlive its connections. Use `open()` directly, or script a fake transport's
 * server with `sftp: server.open`. A call is one step, except that listings, writes and copies take several.
 */
export class FakeSftpServer {
  readonly disk = new FakeDisk();
  /** The device's files, by the `localPath` of a copy. */
  readonly device = new Map<string, Uint8Array>();
  /** Every step that has been started. */
  readonly steps: Step[] = [];
  /** False plays a server without posix-rename. */
  canReplace = true;
  /** True plays a server with copy-data. */
  canCopyOnServer = false;
  /** A `launch` acts as root, after this password if there is one. Without `sudo` the command fails. */
  sudo?: { password?: string };
  /** Runs before each step, to look at the disk, change it, hold the step up or throw. */
  beforeStep?: (step: Step) => void | Promise<void>;

  private readonly failures: { method: Step["method"]; code: ErrorCode; path?: RemotePath | RegExp }[] = [];
  private cut?: { at: number; when: "before" | "after" };

  /** Fails the next step of `method`, on `path` if that is given. */
  failOnce(method: Step["method"], code: ErrorCode, path?: RemotePath | RegExp): void {
    this.failures.push({ method, code, path });
  }

  /** Loses the link at the `count`th step from now (1 is the next): before it takes effect, or after, with its reply. */
  cutAtStep(count: number, when: "before" | "after"): void {
    this.cut = { at: this.steps.length + count, when };
  }

  readonly open = ({ launch }: SftpOptions = {}, ended?: Promise<AppError>): Sftp => {
    if (launch) this.authorize(launch.handshake?.secret);
    const waiting = new Set<(error: AppError) => void>();
    let reason: AppError | undefined;
    const end = (code: ErrorCode) => {
      reason ??= new AppError(code);
      for (const reject of waiting) reject(reason);
    };
    void ended?.then(({ code }) => end(code));

    const step = async <Result>(current: Step, effect: () => Result, signal?: AbortSignal) => {
      const checkAlive = () => {
        if (reason) throw reason;
        if (signal?.aborted) throw new AppError("cancelled");
      };
      checkAlive();
      const cut = this.steps.push(current) === this.cut?.at && this.cut.when;
      await new Promise((resolve, reject) => {
        const cancel = () => reject(new AppError("cancelled"));
        signal?.addEventListener("abort", cancel);
        waiting.add(reject);
        void Promise.resolve(this.beforeStep?.(current))
          .then(resolve, reject)
          .finally(() => waiting.delete(reject) && signal?.removeEventListener("abort", cancel));
      });
      if (cut === "before") end("connectionLost");
      checkAlive();
      try {
        this.failIfScripted(current);
        return effect();
      } finally {
        if (cut) end("connectionLost");
        checkAlive();
      }
    };

    const account = new FakeAccount(this.disk, launch ? ROOT_USER : FAKE_USER);
    return { ...createFakeClient(account, step, this), close: async () => end("closed") };
  };

  private authorize(secret?: string): void {
    if (!this.sudo) throw new AppError("sudoNotAllowed");
    if (this.sudo.password === undefined || this.sudo.password === secret) return;
    throw new AppError(secret === undefined ? "secretNeeded" : "secretRefused");
  }

  private failIfScripted(step: Step): void {
    const index = this.failures.findIndex(
      ({ method, path = step.path }) =>
        method === step.method && (typeof path === "string" ? path === step.path : path.test(step.path)),
    );
    if (index >= 0) throw new AppError(this.failures.splice(index, 1)[0]!.code);
  }
}
