import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError, throwIfAborted } from "~/errors/app-error";
import type { SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import type { DialOptions, MayAsk } from "./dialer";
import { ConnectionFailure, failureAt, isNetworkFailure } from "./failure";
import { Pause, RETRY_DELAYS_MS, retryDelay } from "./retry";
import type { ConnectionStatus } from "./status";

const SHORTEST_GRACE_MS = 2000;
const LONGEST_GRACE_MS = 30_000;

interface Supervised {
  host(): Host;
  dial(options: Pick<DialOptions, "signal" | "mayAsk" | "onStep">): Promise<SshConnection>;
  mayRestart(): boolean;
  hasWorkAtRisk(): boolean;
}

/** A supervisor decides when one host is dialled: at first, after a drop, during a stall and after a failure. */
export class Supervisor {
  readonly status = createStore<ConnectionStatus>(() => ({ state: "closed" }));
  /** This is true from the first sign-in until the connection is closed, through any failure. */
  wasOpen = false;

  private run = new AbortController();
  private mayAsk: MayAsk = "nothing";
  private restartsMade = 0;
  private readonly beforeDial = new Pause();
  private readonly beforeReplacing = new Pause();

  constructor(
    private readonly target: Supervised,
    private readonly network: StoreApi<{ online: boolean }>,
  ) {}

  /** Dials now for the user, or lets them join the dial that is under way. */
  connectAsking(): void {
    const { state } = this.status.getState();
    this.mayAsk = "anything";
    if (state === "closed" || state === "failed") this.start((signal) => this.dialInSteps(signal));
    else this.beforeDial.end();
  }

  /** Dials with no prompt. A sign-in that was refused is not tried again. */
  connectSilently(): void {
    const status = this.status.getState();
    if (status.state === "closed" || (status.state === "failed" && status.restarts)) this.restart();
  }

  /** Takes the news that a dial may work now. */
  retryNow(): void {
    const status = this.status.getState();
    if (!this.network.getState().online) return;
    if (status.state === "failed" && status.restarts) this.restart();
    else this.beforeDial.end();
  }

  /** Takes a change in the jump host's status. What failed at the jump host recovers when that does. */
  followJump(jump: ConnectionStatus): void {
    const own = this.status.getState();
    const failedAtJump = own.state === "failed" && own.failure.host.id !== this.target.host().id;
    if (jump.state === "closed") this.close(jump.failure);
    else if (jump.state === "failed" && failedAtJump) this.fail(jump.failure);
    else if ("hop" in jump && "hop" in own) this.status.setState(jump, true);
    else if (jump.state !== "open" || jump.stalled) return;
    else if (failedAtJump) this.restart();
    else this.retryNow();
  }

  /** Stops waiting for a stalled connection whose replacement is ready. */
  replaceNow(): void {
    this.beforeReplacing.end();
  }

  fail(failure: ConnectionFailure): void {
    if (failure.code === "cancelled") {
      // Putting a question aside in mid-outage should not cost the user their tabs and tunnels.
      return this.wasOpen
        ? this.fail(new ConnectionFailure("needsAnswer", failure.host, { cause: failure }))
        : this.close();
    }
    if (failure.code === "tooManyFailures") return this.close(failure);
    const restarts = isNetworkFailure(failure) && this.target.mayRestart();
    if (restarts) this.start((signal) => this.dialLater(signal));
    else this.run.abort();
    this.status.setState({ state: "failed", failure, restarts }, true);
  }

  close(failure?: ConnectionFailure): void {
    this.run.abort();
    this.wasOpen = false;
    this.restartsMade = 0;
    this.status.setState({ state: "closed", ...(failure && { failure }) }, true);
  }

  private restart(): void {
    this.restartsMade = 0;
    this.mayAsk = "nothing";
    this.start((signal) => (this.wasOpen ? this.retry(signal) : this.dialInSteps(signal)));
    this.beforeDial.end();
  }

  /** Calls off whatever is under way, and stays connected from the connection that `connect` makes. */
  private start(connect: (signal: AbortSignal) => Promise<SshConnection>): void {
    this.run.abort();
    this.run = new AbortController();
    const { signal } = this.run;
    const stayConnected = async () => {
      for (let ssh = await connect(signal); ;) {
        const next = await this.serve(ssh, signal);
        if (next instanceof AppError && !isNetworkFailure(next)) throw next;
        ssh = next instanceof AppError ? await this.retry(signal) : next;
      }
    };
    stayConnected().catch((error: unknown) => signal.aborted || this.fail(failureAt(this.target.host(), error)));
  }

  /** Resolves with the reason that `ssh` ended, or with its replacement if it stalled for good. */
  private serve(ssh: SshConnection, signal: AbortSignal): Promise<SshConnection | AppError> {
    return new Promise((resolve) => {
      let stall: AbortController | undefined;
      const show = (stalled: boolean) => {
        stall?.abort();
        this.mayAsk = "codes";
        if (stalled) void this.replace((stall = new AbortController()).signal, end);
        this.status.setState({ state: "open", ssh, stalled }, true);
      };
      const end = (next: SshConnection | AppError) => {
        stall?.abort();
        unsubscribe();
        signal.removeEventListener("abort", cancel);
        void ssh.close();
        resolve(next);
      };
      const cancel = () => end(new AppError("cancelled"));
      const unsubscribe = ssh.onStallChange(show);

      if (signal.aborted) return cancel();
      signal.addEventListener("abort", cancel);
      void ssh.ended.then(end);
      this.wasOpen = true;
      this.restartsMade = 0;
      show(ssh.stalled);
    });
  }

  /** Dials until there is a new connection for `takeOver`. `signal` aborts when the stalled one answers or ends. */
  private async replace(signal: AbortSignal, takeOver: (ssh: SshConnection) => void): Promise<void> {
    const stalledAt = Date.now();
    let ssh: SshConnection | undefined;
    try {
      ssh = await this.dialUntilOpen(signal);
      // TCP doubles its wait after each loss, so a link that has come back can stay silent for as long again.
      const grace = Math.min(SHORTEST_GRACE_MS + 2 * (Date.now() - stalledAt), LONGEST_GRACE_MS);
      if (this.target.hasWorkAtRisk()) await this.beforeReplacing.wait(signal, grace);
      this.show({ state: "reconnecting", attempt: 1 }, signal);
      throwIfAborted(signal);
      takeOver(ssh);
    } catch {
      void ssh?.close();
    }
  }

  private async dialUntilOpen(signal: AbortSignal): Promise<SshConnection> {
    for (let tries = 0, delay = 0; ; tries++) {
      await this.waitToDial(signal, delay);
      try {
        return await this.dial(signal);
      } catch (error) {
        throwIfAborted(signal);
        this.mayAsk = "codes";
        delay = isNetworkFailure(error) ? retryDelay(tries) : 0;
        if (!isNetworkFailure(error)) await this.waitForUser(signal);
      }
    }
  }

  private async waitForUser(signal: AbortSignal): Promise<void> {
    while (this.mayAsk !== "anything") await this.beforeDial.wait(signal);
  }

  /** Rejects with the latest failure once no retry is left. */
  private async retry(signal: AbortSignal): Promise<SshConnection> {
    throwIfAborted(signal);
    this.mayAsk = "codes";
    for (let made = 0; ;) {
      // The wait starts first, so that whoever hears of the new state can end it.
      const waiting = this.waitToDial(signal, retryDelay(made));
      if (!signal.aborted) this.show({ state: "reconnecting", attempt: made + 1 }, signal);
      await waiting;
      try {
        return await this.dial(signal);
      } catch (error) {
        const host = this.target.host();
        // A jump host that has failed has used up its own retries.
        if (!isNetworkFailure(error) || failureAt(host, error).host.id !== host.id) throw error;
        if (this.network.getState().online && ++made === RETRY_DELAYS_MS.length) throw error;
      }
    }
  }

  /** Tries once more after a while. The status stays `failed` meanwhile, and the user is asked nothing. */
  private async dialLater(signal: AbortSignal): Promise<SshConnection> {
    this.mayAsk = "nothing";
    await this.waitToDial(signal, retryDelay(RETRY_DELAYS_MS.length + this.restartsMade++));
    return this.dial(signal);
  }

  private async dialInSteps(signal: AbortSignal): Promise<SshConnection> {
    const hop = this.target.host();
    this.show({ state: "connecting", hop }, signal);
    return this.dial(signal, (state) => this.show({ state, hop }, signal));
  }

  private dial(signal: AbortSignal, onStep?: DialOptions["onStep"]): Promise<SshConnection> {
    return this.target.dial({ signal, mayAsk: () => this.mayAsk, onStep });
  }

  /** Waits for `ms`, and then for as long as the device has no network. */
  private async waitToDial(signal: AbortSignal, ms: number): Promise<void> {
    if (ms > 0) await this.beforeDial.wait(signal, ms);
    while (!this.network.getState().online) await this.beforeDial.wait(signal);
  }

  /** A run that has been called off stops here, and shows nothing more. */
  private show(status: ConnectionStatus, signal: AbortSignal): void {
    throwIfAborted(signal);
    this.status.setState(status, true);
  }
}
