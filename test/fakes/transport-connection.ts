import { AppError, hasCode } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { Forward, ForwardRequest, ForwardStatus } from "~/ssh/forward";
import type { Sftp, SftpOptions } from "~/ssh/sftp";
import type * as Ssh from "~/ssh/transport";

import type { FakeServer } from "./transport-server";
import { FakeShell } from "./transport-shell";
import { FakeSignIn } from "./transport-sign-in";

export class FakeConnection implements Ssh.SshConnection {
  readonly hostKey: Ssh.HostKey;
  readonly ended: Promise<AppError>;

  private readonly signIn: FakeSignIn;
  private readonly atEnd: ((reason: AppError) => void)[] = [];
  private reason?: AppError;

  constructor(
    readonly options: Ssh.ConnectOptions,
    private readonly server: FakeServer,
    private readonly devicePorts: Set<number>,
  ) {
    this.hostKey = server.script.hostKey;
    this.signIn = new FakeSignIn(server);
    this.ended = new Promise((resolve) => this.atEnd.push(resolve));
    server.connections.add(this);
    if (options.via instanceof FakeConnection) options.via.atEnd.push(() => this.end("connectionLost"));
  }

  end(code: ErrorCode): void {
    this.reason ??= new AppError(code);
    this.server.connections.delete(this);
    for (const run of this.atEnd.splice(0)) run(this.reason);
  }

  /** A round trip on a signed-in connection. */
  async request(timeoutMs?: number): Promise<void> {
    await this.roundTrip("connectionLost", timeoutMs);
    if (this.signIn.step?.kind !== "done") throw new AppError("badRequest");
  }

  verifyHostKey(): Promise<Ssh.AuthStep> {
    return this.signInStep(() => this.signIn.start());
  }

  authenticate(answer: Ssh.AuthAnswer): Promise<Ssh.AuthStep> {
    const interactive = answer.kind === "keyboard-interactive" || answer.kind === "responses";
    return this.signInStep(() => this.signIn.answer(answer), interactive ? 4 : 1);
  }

  async openShell(options: Ssh.ShellOptions): Promise<Ssh.SshShell> {
    await this.request();
    if (this.server.script.refuseShell) throw new AppError("shellRefused");
    const shell = new FakeShell(options);
    this.whenEnded((reason) => shell.cut(reason.code));
    this.server.shells.push(shell);
    this.server.script.onShell?.(shell);
    return shell;
  }

  async exec(command: string, stdin = ""): Promise<Ssh.ExecResult> {
    await this.request();
    const { exec } = this.server.script;
    if (!exec) throw new AppError("shellRefused");
    this.server.commands.push({ command, stdin });
    const result = await Promise.race([exec(command, stdin), this.ended]);
    if (result instanceof AppError) throw result;
    return { stdout: "", stderr: "", exitCode: 0, ...result };
  }

  async openSftp(options: SftpOptions = {}): Promise<Sftp> {
    await this.request();
    if (!this.server.script.sftp) throw new AppError("sftpUnavailable");
    return this.server.script.sftp(options, this.ended);
  }

  async forward(request: ForwardRequest, report: (status: ForwardStatus) => void): Promise<Forward> {
    await this.request();
    const remote = request.type === "remote";
    const ports = remote ? this.server.busyPorts : this.devicePorts;
    if (ports.has(request.bindPort)) throw new AppError(remote ? "remoteBindRefused" : "portInUse");
    const forward = { request, report, onRebind() {} };
    ports.add(request.bindPort);
    this.server.forwards.add(forward);
    const stop = () => void (this.server.forwards.delete(forward) && ports.delete(request.bindPort));
    this.whenEnded(stop);
    return { rebind: async () => forward.onRebind(), close: async () => stop() };
  }

  async probe(timeoutMs: number): Promise<number> {
    await this.request(timeoutMs);
    return 20;
  }

  async details(): Promise<Ssh.ConnectionDetails> {
    if (this.reason) throw this.reason;
    return {
      serverVersion: "SSH-2.0-Fake",
      keyExchange: "mlkem768x25519-sha256",
      cipher: "aes128-gcm@openssh.com",
      hostKeyAlgorithm: this.hostKey.algo,
    };
  }

  async close(): Promise<void> {
    this.end("closed");
  }

  private whenEnded(run: (reason: AppError) => void): void {
    if (this.reason) run(this.reason);
    else this.atEnd.push(run);
  }

  private async roundTrip(onTimeout: ErrorCode, timeoutMs?: number): Promise<void> {
    if (this.server.script.silent) {
      const timer = timeoutMs && setTimeout(() => this.end(onTimeout), timeoutMs);
      await this.ended;
      clearTimeout(timer);
    }
    if (this.reason) throw this.reason;
  }

  private async signInStep(take: () => Ssh.AuthStep | Promise<Ssh.AuthStep>, patience = 1): Promise<Ssh.AuthStep> {
    const { timeoutMs, keepAliveSec } = this.options;
    await this.roundTrip("unreachable", patience * timeoutMs);
    try {
      const step = await take();
      if (step.kind === "done" && keepAliveSec) {
        const keepAlive = setInterval(() => void this.request(timeoutMs).catch(() => {}), keepAliveSec * 1000);
        this.whenEnded(() => clearInterval(keepAlive));
      }
      return step;
    } catch (error) {
      if (hasCode(error, "authFailed")) this.end("authFailed");
      throw error;
    }
  }
}
