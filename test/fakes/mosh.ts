import { AppError } from "~/errors/app-error";
import { encodeFields, Message, SHUTDOWN } from "~/mosh/instruction";
import type { MoshMessage, MoshSocket } from "~/ssh/mosh-socket";
import type { TerminalSize } from "~/ssh/transport";

/** A fake server's `exec` gives this for a mosh-server that starts. */
export const MOSH_STARTED = {
  stdout: `\nMOSH CONNECT 60001 ${"Q".repeat(22)}\n`,
  stderr: "[mosh-server detached, pid = 4242]\n",
};

/** This plays mosh-server and the network before it. It waits only on global timers, so fake timers drive it. */
export class FakeMoshServer {
  drops = (_direction: "up" | "down") => false;
  delayMs = () => 0;
  dials = 0;
  ended = false;
  /** The real server aborts when a state does not continue the one before. */
  forked = false;
  /** These are all the keys that have reached the shell. */
  input = "";
  size: TerminalSize = { cols: 80, rows: 24 };

  readonly socket: MoshSocket = {
    dial: async () => void this.dials++,
    send: async (instructions) => instructions.forEach((bytes) => this.carry("up", (ms) => this.receive(bytes, ms))),
    receive: async () => {
      while (!this.closed && this.arrived.length === 0) await new Promise<void>((resolve) => (this.wake = resolve));
      if (this.closed) throw new AppError("closed");
      return this.arrived.splice(0);
    },
    close: async () => {
      this.closed = true;
      clearTimeout(this.heartbeat);
      this.wake();
    },
  };

  private readonly clientStates = new Map([[0, ""]]);
  private readonly arrived: MoshMessage[] = [];
  private newestClientState = 0;
  private state = 0;
  private screen = "";
  private lastHeard?: { at: number; delayMs: number };
  private heartbeat?: ReturnType<typeof setTimeout>;
  private closed = false;
  private wake = () => {};

  print(text: string): void {
    this.screen += text;
    this.send();
  }

  exit(): void {
    this.ended = true;
    this.send();
  }

  private carry(direction: "up" | "down", deliver: (delayMs: number) => void): void {
    const delayMs = this.delayMs();
    if (this.drops(direction)) return;
    if (delayMs > 0) setTimeout(deliver, delayMs, delayMs);
    else deliver(0);
  }

  private receive(bytes: Uint8Array, delayMs: number): void {
    const instruction = new Message(bytes);
    const [old, state] = [this.clientStates.get(instruction.number(2)), instruction.number(3)];
    this.lastHeard = { at: Date.now(), delayMs };
    if (old === undefined || this.clientStates.has(state)) return;
    const events = instruction.messages(6).flatMap((diff) => diff.messages(1));
    const keys = events.flatMap((event) => event.messages(2)).flatMap((typed) => typed.byteStrings(4));
    const input = old + Buffer.concat(keys).toString("latin1");
    this.clientStates.set(state, input);
    if (this.ended || (state < this.newestClientState && state !== SHUTDOWN)) return;

    this.forked ||= !input.startsWith(this.input);
    [this.newestClientState, this.input, this.ended] = [state, input, state === SHUTDOWN];
    for (const size of events.flatMap((event) => event.messages(3))) {
      this.size = { cols: size.number(5), rows: size.number(6) };
    }
    if (events.length > 0 || this.ended) this.send();
  }

  /** Every diff starts from the empty screen. */
  private send(): void {
    clearTimeout(this.heartbeat);
    if (!this.closed) this.heartbeat = setTimeout(() => this.send(), 3000);
    const size = encodeFields([
      [5, this.size.cols],
      [6, this.size.rows],
    ]);
    const diff = encodeFields([
      [1, encodeFields([[3, size]])],
      [1, encodeFields([[2, encodeFields([[4, Buffer.from(this.screen)]])]])],
    ]);
    const instruction = encodeFields([
      [1, 2],
      [3, this.ended ? SHUTDOWN : ++this.state],
      [4, this.newestClientState],
      [6, diff],
    ]);
    const heard = this.lastHeard && Date.now() - this.lastHeard.at < 1000 ? this.lastHeard : undefined;
    this.carry("down", (delayMs) => {
      this.arrived.push({ instruction, roundTripMs: heard && heard.delayMs + delayMs });
      this.wake();
    });
  }
}
