import type { TerminalSize } from "~/ssh/transport";
import type { InputEvent, Instruction } from "./instruction";

/** An instruction with no more than this fits one datagram, so that a loss costs only that much. */
const INSTRUCTION_BYTES = 1000;
const EVENT_OVERHEAD_BYTES = 10;
const WINDOW_BYTES = 16 * INSTRUCTION_BYTES;

type Step = Omit<Instruction<InputEvent[]>, "acknowledged">;

function weigh({ keys }: InputEvent): number {
  return EVENT_OVERHEAD_BYTES + (keys?.length ?? 0);
}

/**
 * This holds the input that the server has yet to acknowledge. Each event takes a state number when it is first sent, and
 * a state stands for all the events up to its number. So a number that no event took is a state with nothing new.
 */
export class InputQueue {
  /** This is when keys were last sent, for the first time or again. */
  keysSentAt = 0;

  private unsent: InputEvent[] = [];
  private inFlight: (InputEvent & { state: number; firstSentAt: number })[] = [];
  private lastState = 0;
  private acknowledgedState = 0;

  get hasInFlight(): boolean {
    return this.inFlight.length > 0;
  }

  get hasKeys(): boolean {
    return [...this.inFlight, ...this.unsent].some((event) => event.keys);
  }

  get canSendMore(): boolean {
    return this.unsent.length > 0 && this.inFlight.reduce((sum, event) => sum + weigh(event), 0) < WINDOW_BYTES;
  }

  /** This is when the oldest keys that the server has not acknowledged were first sent. */
  get keysWaitingSince(): number | undefined {
    return this.inFlight.find((event) => event.keys)?.firstSentAt;
  }

  addKeys(keys: Uint8Array): void {
    const most = INSTRUCTION_BYTES - EVENT_OVERHEAD_BYTES;
    for (let start = 0; start < keys.length; start += most)
      this.unsent.push({ keys: keys.subarray(start, start + most) });
  }

  addSize(size: TerminalSize): void {
    if (this.unsent.at(-1)?.size) this.unsent.pop();
    this.unsent.push({ size });
  }

  /** The server replies to any event at once, and otherwise only with its next heartbeat. */
  requestReply(): void {
    if (!this.hasInFlight && this.unsent.length === 0) this.unsent.push({});
  }

  acknowledge(state: number): void {
    if (state <= this.acknowledgedState || state > this.lastState) return;
    this.acknowledgedState = state;
    this.inFlight = this.inFlight.filter((event) => event.state > state);
  }

  /** Call this only once the server is known to have none of the events, since each state must continue the last. */
  discard(): void {
    this.unsent = [];
    this.inFlight = [];
  }

  /** Gives a step that makes no new state, and so neither delivers the events in flight nor denies them. */
  stepInPlace(): Step {
    const state = this.acknowledgedState;
    return { oldState: state, newState: state, oldestNeeded: state, diff: [] };
  }

  /** Gives the chain of steps from the acknowledged state to a new one. Unless `all`, it skips those already sent. */
  takeSteps(all: boolean, now: number): Step[] {
    const sentThrough = this.lastState;
    while (this.canSendMore) {
      this.inFlight.push({ ...this.unsent.shift(), state: ++this.lastState, firstSentAt: now });
    }
    if (this.keysWaitingSince !== undefined) this.keysSentAt = now;

    const steps: Step[] = [];
    let step = this.stepInPlace();
    let bytes = 0;
    for (const event of this.inFlight) {
      if (bytes + weigh(event) > INSTRUCTION_BYTES) {
        if (all || step.newState > sentThrough) steps.push(step);
        [step, bytes] = [{ ...step, oldState: step.newState, diff: [] }, 0];
      }
      step.diff.push(event);
      step.newState = event.state;
      bytes += weigh(event);
    }
    // The server takes no notice of a state that it has, so even a heartbeat or a second try needs a new number.
    return [...steps, { ...step, newState: ++this.lastState }];
  }
}
