import { AppError, codeOf, hasCode, throwIfAborted } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import { collectOutput } from "~/ssh/commands";
import type { Forward, ForwardRequest, ForwardStatus } from "~/ssh/forward";
import type { Sftp, SftpOptions } from "~/ssh/sftp";
import type * as Ssh from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";

import { FakeCommand } from "./transport-command";
import type { FakeServer } from "./transport-server";
import { FakeShell } from "./transport-shell";
import { FakeSignIn } from "./transport-sign-in";

export class FakeConnection implements Ssh.SshConnection {
  readonly hostKey: Ssh.HostKey;
  readonly ended: Promise<AppError>;
  stalled = false;
  agent?: Ssh.Agent;

  private readonly signIn: FakeSignIn;
  private readonly atEnd: ((reason: AppError) => void)[] = [];
  private readonly stallChanges = new Emitter<boolean>();
  private readonly awaitingReply: (() => void)[] = [];
  private readonly dialledThrough: FakeConnection[] = [];
  private readonly channels: { running: boolean }[] = [];
  private reason?: AppError;
  private silenced = false;

  constructor(
    readonly options: Ssh.ConnectOptions,
    private readonly server: FakeServer,
    private readonly devicePorts: Set<number>,
  ) {
    this.hostKey = server.script.hostKey;
    this.signIn = new FakeSignIn(server);
    this.ended = new Promise((resolve) => this.atEnd.push(resolve));
    server.connections.add(this);
    if (options.via instanceof FakeConnection) options.via.dialledThrough.push(this);
  }

  /** Setting this silences only this connection and those through it, as a change of address does. */
  get silent(): boolean {
    const { via } = this.options;
    return this.silenced || !!this.server.script.silent || (via instanceof FakeConnection && via.silent);
  }

  set silent(silent: boolean) {
    this.silenced = silent;
    this.deliverReplies();
  }

  /** Lets the waiting calls go on, unless the connection is still silent. */
  deliverReplies(): void {
    if (this.silent || this.reason) return;
    this.setStalled(false);
    for (const resume of this.awaitingReply.splice(0)) resume();
    for (const inner of this.dialledThrough) inner.deliverReplies();
  }

  onStallChange(listener: (stalled: boolean) => void): () => void {
    return this.stallChanges.subscribe(listener);
  }

  end(code: ErrorCode): void {
    this.reason ??= new AppError(code);
    this.server.connections.delete(this);
    for (const run of this.atEnd.splice(0)) run(this.reason);
    for (const resume of this.awaitingReply.splice(0)) resume();
    for (const inner of this.dialledThrough.splice(0)) inner.end("connectionLost");
  }

  /** A round trip on a signed-in connection. */
  async request(signal?: AbortSignal): Promise<void> {
    await this.roundTrip(undefined, signal);
    if (this.signIn.step?.kind !== "done") throw new AppError("badRequest");
  }

  verifyHostKey(onBanner?: Ssh.BannerListener): Promise<Ssh.AuthStep> {
    return this.signInStep(async () => {
      const step = this.signIn.start();
      const { banner, approval } = this.server.script;
      const waitMs = banner ? onBanner?.(banner) : undefined;
      if (!approval) return step;
      const timer = setTimeout(() => this.end("unreachable"), waitMs ?? this.options.timeoutMs);
      await Promise.race([approval, this.ended]);
      clearTimeout(timer);
      if (this.reason) throw this.reason;
      return step;
    });
  }

  async forwardAgent(agent: Ssh.Agent): Promise<void> {
    if (this.reason) throw this.reason;
    this.agent = agent;
  }

  authenticate(answer: Ssh.AuthAnswer): Promise<Ssh.AuthStep> {
    const interactive = answer.kind === "keyboard-interactive" || answer.kind === "responses";
    return this.signInStep(() => this.signIn.answer(answer), interactive ? 4 : 1);
  }

  async openShell(options: Ssh.ShellOptions): Promise<Ssh.SshShell> {
    await this.request();
    this.requireFreeChannel();
    if (this.server.script.refuseShell) throw new AppError("shellRefused");
    const shell = new FakeShell(options, !this.server.script.refuseTerminal);
    this.whenEnded((reason) => shell.cut(reason.code));
    this.channels.push(shell);
    this.server.shells.push(shell);
    this.server.script.onShell?.(shell);
    return shell;
  }

  /** A handshake is not played. A command refuses by cutting itself off, which its first `read` reports. */
  async run(launch: string | Ssh.Launch, signal?: AbortSignal): Promise<Ssh.SshCommand> {
    const text = typeof launch === "string" ? launch : launch.command;
    await this.request(signal);
    this.requireFreeChannel();
    const { exec, onCommand } = this.server.script;
    if (!exec && !onCommand) throw new AppError("shellRefused");
    const command = new FakeCommand(text);
    this.whenEnded((reason) => command.cut(reason.code));
    signal?.addEventListener("abort", () => command.cut("cancelled"));
    this.channels.push(command);
    this.server.commands.push({
      command: text,
      get stdin() {
        return command.input;
      },
    });
    if (onCommand) onCommand(command);
    else if (exec) {
      const finish = async () => {
        const { stdout = "", stderr = "", exitCode = 0 } = await exec(text, command.input);
        command.print(stdout);
        command.print(stderr, "stderr");
        command.exit(exitCode);
      };
      command.onInputEnd = () => void finish().catch((error: unknown) => command.cut(codeOf(error)));
    }
    return command;
  }

  async exec(command: string | Ssh.Launch, stdin = "", signal?: AbortSignal): Promise<Ssh.ExecResult> {
    return collectOutput(await this.run(command, signal), stdin);
  }

  async openSftp(options: SftpOptions = {}): Promise<Sftp> {
    await this.request();
    if (!this.server.script.sftp) throw new AppError("sftpUnavailable");
    this.requireFreeChannel();
    const sftp = await this.server.script.sftp(options, this.ended);
    const channel = { running: true };
    this.channels.push(channel);
    const close = sftp.close.bind(sftp);
    return Object.assign(sftp, { close: () => ((channel.running = false), close()) });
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

  interactive = false;

  setInteractive(interactive: boolean): void {
    this.interactive = interactive;
  }

  async probe(timeoutMs: number): Promise<number> {
    if (await this.roundTrip(timeoutMs)) return 20;
    this.setStalled(true);
    throw new AppError("stalled");
  }

  async details(): Promise<Ssh.ConnectionDetails> {
    if (this.reason) throw this.reason;
    return {
      serverVersion: "SSH-2.0-Fake",
      keyExchange: "mlkem768x25519-sha256",
      cipher: "aes128-gcm@openssh.com",
      hostKeyAlgorithm: this.hostKey.algo,
      address: this.options.via ? undefined : this.options.host,
      localAddress: this.options.via ? undefined : (this.server.script.deviceAddress ?? "127.0.0.1"),
    };
  }

  async close(): Promise<void> {
    this.end("closed");
  }

  private whenEnded(run: (reason: AppError) => void): void {
    if (this.reason) run(this.reason);
    else this.atEnd.push(run);
  }

  private requireFreeChannel(): void {
    const { maxSessions = Infinity } = this.server.script;
    if (this.channels.filter(({ running }) => running).length >= maxSessions) throw new AppError("noChannel");
  }

  private setStalled(stalled: boolean): void {
    if (this.stalled !== stalled) this.stallChanges.emit((this.stalled = stalled));
  }

  /** Resolves with false if `timeoutMs` passes with no reply. */
  private async roundTrip(timeoutMs?: number, signal?: AbortSignal): Promise<boolean> {
    let replied = true;
    if (this.silent && !this.reason && !signal?.aborted) {
      replied = await new Promise<boolean>((resolve) => {
        const timer = timeoutMs && setTimeout(resolve, timeoutMs, false);
        this.awaitingReply.push(() => (clearTimeout(timer), resolve(true)));
        signal?.addEventListener("abort", () => resolve(false));
      });
    }
    throwIfAborted(signal);
    if (this.reason) throw this.reason;
    return replied;
  }

  private async signInStep(take: () => Ssh.AuthStep | Promise<Ssh.AuthStep>, timeoutFactor = 1): Promise<Ssh.AuthStep> {
    const { timeoutMs, keepAliveSec } = this.options;
    if (!(await this.roundTrip(timeoutFactor * timeoutMs))) this.end("unreachable");
    if (this.reason) throw this.reason;
    try {
      const step = await take();
      if (step.kind === "done" && keepAliveSec) {
        const keepAlive = setInterval(() => void this.probe(timeoutMs).catch(() => {}), keepAliveSec * 1000);
        this.whenEnded(() => clearInterval(keepAlive));
      }
      return step;
    } catch (error) {
      if (hasCode(error, "authFailed")) this.end("authFailed");
      throw error;
    }
  }
}
