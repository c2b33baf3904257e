import { encode } from "js-base64";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { AppError } from "~/errors/app-error";
import type { MoshMessage, MoshSocket } from "~/ssh/mosh-socket";
import type { ShellExit, SshShell, TerminalSize } from "~/ssh/transport";
import { InputQueue } from "./input-queue";
import { decodeInstruction, encodeInstruction, SHUTDOWN } from "./instruction";
import { ScreenStates } from "./screen-states";

const KEYS_INTERVAL_MS = 20;
/** The server may sit on an acknowledgement for 100 ms, and the rest allows for jitter. */
const RESEND_MARGIN_MS = 200;
const HEARTBEAT_MS = 3000;
/** Silence shows once two of the server's heartbeats are missing. */
const SILENT_MS = 6500;
/** After this much silence, the keys that the server has not taken are withdrawn, and no more are accepted. */
const KEYS_EXPIRE_MS = 10_000;
const REDIAL_MS = 10_000;
const WAKE_GRACE_MS = 2000;
const SHUTDOWN_MS = 5000;

let lastTime = 0;
let setBackBy = 0;

/** Unlike `performance.now`, this clock runs while the phone sleeps. Unlike `Date.now`, it never goes back. */
function clock(): number {
  setBackBy = Math.max(setBackBy, lastTime - Date.now());
  return (lastTime = Date.now() + setBackBy);
}

export interface MoshStatus {
  /** While the server is silent, this is when it last answered, in epoch milliseconds. */
  silentSince: number | null;
  /** While this is true, typed keys are dropped. */
  typingPaused: boolean;
  /** This is true from the time that keys are dropped until the user types again. */
  keysDropped: boolean;
}

/** This is a shell that mosh-server runs. Each read gives the newest screen, and skips those that came before it. */
export class MoshShell implements SshShell {
  readonly hasTerminal = true;
  readonly status = createStore<MoshStatus>(() => ({ silentSince: null, typingPaused: false, keysDropped: false }));
  /** This resolves once datagrams have gone both ways. */
  readonly connected: Promise<void>;
  /** This resolves once the socket is closed, with whether the server is known to have ended. */
  readonly finished: Promise<boolean>;

  private readonly input = new InputQueue();
  private readonly screens: ScreenStates;
  private roundTripMs = 0;
  private heardAt = clock();
  private updatedAt = clock();
  private wokeAt = 0;
  private dialledAt = 0;
  private sentAt = 0;
  private newKeysSentAt = 0;
  private resentAt = 0;
  /** While this is set, the keys in flight have expired, and it is not yet known which of them the server has. */
  private withdrawingSince: number | undefined;
  private closingSince: number | undefined;
  private outcome: ShellExit | AppError | undefined;
  private isFinished = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private wakeReader = (): void => {};
  private onConnected = (): void => {};
  private onFinished = (_serverEnded: boolean): void => {};

  /** @param dial This gives `socket` a new source port. */
  constructor(
    private readonly socket: MoshSocket,
    private readonly dial: () => Promise<void>,
    private size: TerminalSize,
  ) {
    this.connected = new Promise((resolve) => (this.onConnected = resolve));
    this.finished = new Promise((resolve) => (this.onFinished = resolve));
    this.screens = new ScreenStates(size);
    this.input.addSize(size);
    this.redial();
    this.receiveAll().catch((cause: unknown) => this.abandon(new AppError("internal", { cause })));
  }

  async read(): Promise<{ base64: string } | ShellExit> {
    for (;;) {
      if (this.outcome instanceof AppError) throw this.outcome;
      const output = this.screens.takeOutput();
      if (output) return { base64: encode(output) };
      if (this.outcome) return this.outcome;
      await new Promise<void>((resolve) => (this.wakeReader = resolve));
    }
  }

  async write(input: string | Uint8Array): Promise<void> {
    if (this.outcome) throw new AppError("closed");
    // If the app has just woken, that has to be noticed first, or these keys would count as old.
    this.update();
    const { typingPaused } = this.status.getState();
    if (!typingPaused) this.input.addKeys(typeof input === "string" ? new TextEncoder().encode(input) : input);
    this.setStatus({ keysDropped: typingPaused });
    this.update();
  }

  async resize(size: TerminalSize): Promise<void> {
    if (this.outcome || (size.cols === this.size.cols && size.rows === this.size.rows)) return;
    this.size = size;
    this.screens.resize(size);
    this.input.addSize(size);
    this.wakeReader();
    // The server cuts its rows to each size that it is told, so a size that is taken back at once is never sent.
    this.updateAt(clock() + KEYS_INTERVAL_MS);
  }

  /** Asks the server to end, and waits up to five seconds for it to agree. */
  async close(): Promise<void> {
    this.outcome ??= new AppError("closed");
    this.closingSince ??= clock();
    this.wakeReader();
    this.update(true);
    await this.finished;
  }

  /** Ends the shell with `error`, and says nothing to the server. */
  abandon(error: AppError): void {
    this.outcome ??= error;
    this.finish(false);
  }

  /** Moves to the network that is now in use, and asks the server to answer there. */
  redial(): void {
    this.dialledAt = clock();
    void this.dial()
      .catch(() => {})
      .then(() => {
        this.input.requestReply();
        this.resentAt = 0;
        this.update(true);
      });
  }

  private async receiveAll(): Promise<void> {
    while (!this.isFinished) {
      const messages = await this.socket.receive();
      for (const message of messages) this.receive(message);
      this.wakeReader();
      this.update(messages.length > 0);
      if (this.screens.newestState === SHUTDOWN && !this.isFinished) {
        // The server does not say how its shell ended. It exits by itself if this second acknowledgement is lost too.
        this.outcome ??= { exitCode: null };
        await this.send(false);
        this.finish(true);
      }
    }
  }

  private receive({ instruction: bytes, roundTripMs }: MoshMessage): void {
    const instruction = decodeInstruction(bytes);
    if (!instruction) return;
    if (instruction.acknowledged === SHUTDOWN && this.closingSince !== undefined) return this.finish(true);
    this.heardAt = clock();
    this.input.acknowledge(instruction.acknowledged);
    this.screens.receive(instruction);
    this.onConnected();

    if (roundTripMs === undefined || roundTripMs > SILENT_MS) return;
    this.roundTripMs = this.roundTripMs ? (7 * this.roundTripMs + roundTripMs) / 8 : roundTripMs;
    // The server has heard a datagram that left well after the last keys did, so those that it lacks will never arrive.
    if (this.withdrawingSince !== undefined && clock() - roundTripMs - HEARTBEAT_MS > this.input.keysSentAt) {
      if (this.input.hasKeys) this.setStatus({ keysDropped: true });
      this.input.discard();
      this.input.addSize(this.size);
      this.withdrawingSince = undefined;
    }
  }

  /** Does whatever is due, and sets the timer for what is due next. */
  private update(sendNow = false): void {
    const now = clock();
    if (this.isFinished) return;
    if (this.closingSince !== undefined && now - this.closingSince >= SHUTDOWN_MS) return this.finish(false);
    // A gap between updates means that the app was suspended, and not that the server was silent.
    const woke = now - this.updatedAt > SILENT_MS;
    if (woke) this.wokeAt = now;
    if (woke && this.input.hasKeys) this.withdrawingSince ??= this.updatedAt;
    this.updatedAt = now;
    if (woke || now - Math.max(this.heardAt, this.dialledAt) >= REDIAL_MS) this.redial();
    this.followSilence(now);

    const wasIdle = !this.input.hasInFlight;
    const resend = now >= this.resendAt;
    const sendNewKeys = now >= this.sendNewKeysAt;
    if (sendNow || resend || sendNewKeys || now >= this.sentAt + HEARTBEAT_MS) {
      if (resend || wasIdle) this.resentAt = now;
      if (sendNewKeys) this.newKeysSentAt = now;
      void this.send(resend);
    }
    const statusChanges = [this.heardAt + SILENT_MS, this.heardAt + KEYS_EXPIRE_MS].filter((at) => at > now);
    this.updateAt(Math.min(this.resendAt, this.sendNewKeysAt, this.sentAt + HEARTBEAT_MS, ...statusChanges));
  }

  private get resendAt(): number {
    const awaitsReply = this.input.hasInFlight || this.withdrawingSince !== undefined;
    const isWorthIt = this.closingSince !== undefined || (awaitsReply && clock() - this.heardAt < KEYS_EXPIRE_MS);
    return isWorthIt ? this.resentAt + this.roundTripMs + RESEND_MARGIN_MS : Infinity;
  }

  private get sendNewKeysAt(): number {
    const maySend = this.input.canSendMore && this.withdrawingSince === undefined;
    return maySend ? this.newKeysSentAt + KEYS_INTERVAL_MS : Infinity;
  }

  private followSilence(now: number): void {
    const justWoke = now - this.wokeAt < WAKE_GRACE_MS && this.status.getState().silentSince === null;
    const heardAt = justWoke ? now : this.heardAt;
    // A server that is heard but takes no keys counts as silent too.
    const since = Math.min(heardAt, this.withdrawingSince ?? this.input.keysWaitingSince ?? now);
    const silence = now - since;
    if (silence >= KEYS_EXPIRE_MS && this.input.hasKeys) this.withdrawingSince ??= since;
    const typingPaused = silence >= KEYS_EXPIRE_MS || this.withdrawingSince !== undefined;
    this.setStatus({ silentSince: typingPaused || silence >= SILENT_MS ? since - setBackBy : null, typingPaused });
  }

  private send(all: boolean): Promise<void> {
    const steps = this.withdrawingSince === undefined ? this.input.takeSteps(all, clock()) : [this.input.stepInPlace()];
    const last = steps.at(-1);
    if (last && this.closingSince !== undefined) last.newState = SHUTDOWN;
    this.sentAt = clock();
    const instructions = steps.map((step) => encodeInstruction({ ...step, acknowledged: this.screens.newestState }));
    return this.socket.send(instructions).catch(() => {
      if (!this.isFinished && clock() - this.dialledAt >= HEARTBEAT_MS) this.redial();
    });
  }

  private updateAt(time: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.update(), time - clock());
  }

  private setStatus(change: Partial<MoshStatus>): void {
    const status = { ...this.status.getState(), ...change };
    if (!shallow(status, this.status.getState())) this.status.setState(status);
  }

  private finish(serverEnded: boolean): void {
    this.isFinished = true;
    clearTimeout(this.timer);
    void this.socket.close();
    this.wakeReader();
    this.onFinished(serverEnded);
  }
}
