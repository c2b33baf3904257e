import type { StoreApi } from "zustand/vanilla";
import { formatAddress } from "~/addresses/address";
import { AppError, throwIfAborted } from "~/errors/app-error";
import type { ExecResult, SshConnection } from "~/ssh/transport";
import type { KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import { Emitter } from "~/utils/emitter";
import { ForwardedAgent } from "./agent/forwarded-agent";
import { Channels } from "./channels";
import type { ConnectionContext } from "./context";
import { Dialer, type DialOptions, type KeyTrial } from "./dialer";
import { Lease, type LeaseOptions, type Purpose } from "./lease";
import { Prober } from "./prober";
import type { ConnectionStatus } from "./status";
import { Supervisor } from "./supervisor";

/**
 * This is the one connection to a host by one route, which all its users share through leases. It lasts through drops
 * and reconnects, as an `SshConnection` does not, and it always leads to the same address as the same user.
 */
export class HostConnection {
  readonly id: string;
  readonly status: StoreApi<ConnectionStatus>;
  /** This fires when the status, `purposes` or `isOutdated` changes. */
  readonly changed = new Emitter<void>();
  /** This fires with the text that a server on the route shows before a sign-in that the user is watching. */
  readonly banner = new Emitter<string>();
  /** This fires when a sign-in on the route worked, and what it should have saved could not be saved. */
  readonly notSaved = new Emitter<void>();
  readonly prober = new Prober(() => this.channels?.connections ?? []);
  /** This is the fingerprint of the server that it was last open on. */
  hostKey: string | undefined;
  /** A tab sets this to false when it finds that the account has no shell. */
  allowsShell = true;
  /** This is true once the saved host has been deleted, or edited so that it leads elsewhere. */
  isOutdated = false;

  private readonly supervisor: Supervisor;
  private readonly agent: ForwardedAgent;
  private readonly leases = new Map<Purpose, Set<Lease>>();
  private dialer: Dialer | undefined;
  private savingSecrets: Promise<void> | undefined;
  private channels: Channels | undefined;
  private jumpLease: Lease | undefined;
  private userAsked = false;

  /** @param jump This is the connection to dial through, or else the reason why the route has none. */
  constructor(
    private readonly context: ConnectionContext,
    public host: Host,
    private readonly jump?: HostConnection | AppError,
  ) {
    this.id = context.newId();
    this.agent = new ForwardedAgent(context, () => (this.isOutdated ? undefined : this.host));
    this.supervisor = new Supervisor(
      {
        host: () => this.host,
        dial: ({ mayAsk, ...options }) =>
          this.dial({ ...options, mayAsk: () => (mayAsk() === "codes" && !this.isNeeded ? "nothing" : mayAsk()) }),
        mayRestart: () => !this.isOutdated,
        hasWorkAtRisk: () => this.hasWorkAtRisk,
      },
      context.network,
    );
    this.status = this.supervisor.status;
    this.status.subscribe((status) => this.followStatus(status));
    if (jump instanceof HostConnection) {
      jump.status.subscribe((status) => this.jumpLease && this.supervisor.followJump(status));
      jump.banner.subscribe((text) => this.jumpLease && this.banner.emit(text));
      jump.notSaved.subscribe(() => this.jumpLease && this.notSaved.emit());
    }
  }

  /** This is undefined unless the connection is open. */
  get ssh(): SshConnection | undefined {
    const status = this.status.getState();
    return status.state === "open" ? status.ssh : undefined;
  }

  /** This is true from the first sign-in until the connection is closed, through any failure. */
  get wasOpen(): boolean {
    return this.supervisor.wasOpen;
  }

  /** These are the hosts that the route passes through, the nearest first. */
  get jumpHosts(): Host[] {
    return this.jump instanceof HostConnection ? [...this.jump.jumpHosts, this.jump.host] : [];
  }

  /** This is the connection of the route that the device itself dials. */
  get firstHop(): HostConnection {
    return this.jump instanceof HostConnection ? this.jump.firstHop : this;
  }

  /** A connection to where its host used to lead is named by that address, since the label now means another server. */
  get title(): string {
    return this.isOutdated ? formatAddress(this.host) : this.host.label;
  }

  get forwardsAgent(): boolean {
    return this.agent.keys.length > 0;
  }

  get purposes(): Purpose[] {
    return [...this.leases.keys()];
  }

  /** Tells whether remote work, such as a shell outside tmux, would end with the present connection. */
  get hasWorkAtRisk(): boolean {
    return this.allLeases().some(({ options }) => options.hasWorkAtRisk?.() ?? options.purpose === "job");
  }

  /** This is false if all its users carry on without it. A reconnect is then worth neither a prompt nor a banner. */
  get isNeeded(): boolean {
    return this.allLeases().some(({ options }) => !options.worksWithoutSsh?.());
  }

  get hasWorkWithoutSsh(): boolean {
    return this.allLeases().some(({ options }) => options.worksWithoutSsh?.());
  }

  lease(options: LeaseOptions): Lease {
    const { purpose, connect = "asking" } = options;
    const lease = new Lease(this, options);
    const alike = this.leases.get(purpose) ?? new Set();
    this.leases.set(purpose, alike.add(lease));
    lease.signal.addEventListener("abort", () => {
      alike.delete(lease);
      if (alike.size > 0) return;
      this.leases.delete(purpose);
      if (purpose === "tab") this.agent.endSession();
      if (this.leases.size === 0 && this.status.getState().state !== "closed") this.close();
      else this.changed.emit();
    });

    if (connect === "asking") this.connectAsking();
    if (connect === "silently") this.supervisor.connectSilently();
    if (alike.size === 1) this.changed.emit();
    return lease;
  }

  /**
   * Runs a request that opens a shell, a command or SFTP. If the server has no channel left, the request is made again on
   * a further connection. It rejects at once with `connectionLost` while the connection is down.
   */
  async withChannel<Result>(request: (ssh: SshConnection) => Promise<Result>): Promise<Result> {
    if (!this.channels) throw new AppError("connectionLost");
    const withAgent = async (ssh: SshConnection): Promise<Result> => {
      await ssh.forwardAgent((message, signal) => this.agent.answer(message, signal));
      return request(ssh);
    };
    return this.prober.watch(this.channels.open(this.forwardsAgent ? withAgent : request));
  }

  /** Runs a command to its end, as `SshConnection.exec` does, on any connection that has a channel left. */
  exec(...request: Parameters<SshConnection["exec"]>): Promise<ExecResult> {
    return this.withChannel((ssh) => ssh.exec(...request));
  }

  /** Tells whether this connection signed in with a key, or the next one would. */
  signsInWith(fingerprint: string): boolean {
    const saved = this.context.store.credentials.get(this.host.credentialId);
    return [this.dialer?.keyFingerprint, saved?.type === "privateKey" && saved.fingerprint].includes(fingerprint);
  }

  /** Finds out whether the server takes `key`, by signing in with it alone over the same route. */
  async tryKey(key: KeyCredential, signal: AbortSignal): Promise<KeyTrial> {
    const dialer = await this.prepareDialer({ ...this.host, credentialId: key.id });
    if (!this.ssh) throw new AppError("connectionLost");
    return dialer.tryKey({ signal, via: await this.leaseJump(true)?.whenOpen(signal) });
  }

  /** This is the user's Reconnect. It does nothing to a connection that works, or that nothing holds. */
  reconnect(): void {
    if (this.status.getState().state === "closed") return;
    this.jumpLease?.connection.reconnect();
    this.connectAsking();
    this.supervisor.replaceNow();
  }

  /** Finds out now whether the connection still works or, if the network took it down, tries again. */
  check(): void {
    this.prober.probeNow();
    this.supervisor.retryNow();
  }

  /** Stops all work on this host. The hosts that are reached through it stay connected. */
  disconnect(): void {
    this.releaseAllBut("jump");
  }

  releaseAllBut(kept: Purpose): void {
    if (!this.leases.has(kept)) return this.close();
    for (const lease of this.allLeases()) if (lease.options.purpose !== kept) lease.release();
  }

  /** Ends every lease, and so the connections that are reached through this one too. */
  close(): void {
    this.supervisor.close();
  }

  /** See `SshConnection.setInteractive`. It has to be said again after a reconnect. */
  setInteractive(interactive: boolean): void {
    this.channels?.setInteractive(interactive);
  }

  setOutdated(isOutdated: boolean): void {
    if (isOutdated === this.isOutdated) return;
    this.isOutdated = isOutdated;
    const status = this.status.getState();
    if (status.state === "failed") this.supervisor.fail(status.failure);
    else this.changed.emit();
  }

  private allLeases(): Lease[] {
    return [...this.leases.values()].flatMap((alike) => [...alike]);
  }

  private connectAsking(): void {
    this.userAsked = true;
    // The jump host starts first, or this dial would end at once with its earlier failure.
    this.jumpLease?.connection.connectAsking();
    this.supervisor.connectAsking();
  }

  private async dial(options: Pick<DialOptions, "signal" | "mayAsk" | "onStep">): Promise<SshConnection> {
    const byUser = () => options.mayAsk() === "anything";
    // The user may have edited the host or its credential since a dial that failed.
    const isStale = byUser() && !this.dialer?.isProvenFor(this.host);
    let dialer = this.dialer && !isStale ? this.dialer : await this.replaceDialer(options.signal);
    throwIfAborted(options.signal);

    const jump = this.leaseJump(byUser());
    const via = await jump?.whenOpen(options.signal);
    // Signing in to another host, such as the jump host, may have given this one a credential that they share.
    await jump?.connection.savingSecrets;
    if (dialer.lacksCredentialOf(this.host)) dialer = await this.replaceDialer(options.signal);

    const onBanner = options.onStep && ((text: string) => this.banner.emit(text));
    const [unlockedKeys] = this.allLeases().flatMap((lease) => lease.options.unlockedKeys ?? []);
    const dialling = dialer.dial({ ...options, via, onBanner, unlockedKeys });
    // A server may accept a password and then refuse the code that follows it.
    dialling.catch(() => dialer.saveAccepted()).catch(() => this.notSaved.emit());
    const ssh = await (jump?.connection.prober.watch(dialling) ?? dialling);
    if (byUser()) this.savingSecrets = dialer.saveAccepted().catch(() => this.notSaved.emit());
    return ssh;
  }

  private async replaceDialer(signal: AbortSignal): Promise<Dialer> {
    const dialer = await this.prepareDialer(this.host);
    throwIfAborted(signal);
    return (this.dialer = dialer);
  }

  private prepareDialer(host: Host): Promise<Dialer> {
    return Dialer.prepare(this.context, { host, jumpHosts: this.jumpHosts }, () => this.isOutdated);
  }

  private leaseJump(byUser: boolean): Lease | undefined {
    const { jump } = this;
    if (jump instanceof AppError) throw jump;
    if (!jump || this.jumpLease) return this.jumpLease;
    const connect = byUser ? "asking" : "silently";
    return (this.jumpLease = jump.lease({ purpose: "jump", connect, hasWorkAtRisk: () => this.hasWorkAtRisk }));
  }

  private followStatus(status: ConnectionStatus): void {
    if (status.state === "open") {
      const mayAsk = () => (this.userAsked ? "codes" : "nothing");
      this.hostKey = status.ssh.hostKey.fingerprint;
      this.channels ??= new Channels(status.ssh, (signal) => this.dial({ signal, mayAsk }));
    } else {
      this.channels?.close();
      this.channels = undefined;
      this.prober.cancel();
    }

    if (status.state === "failed" && status.failure.code === "authFailed") this.dialer = undefined;
    if (status.state === "closed") {
      const leases = [...this.allLeases(), this.jumpLease];
      // The dialer holds the secrets.
      this.dialer = this.jumpLease = undefined;
      this.userAsked = false;
      this.agent.endSession();
      for (const lease of leases) lease?.release();
    }
    this.changed.emit();
  }
}
