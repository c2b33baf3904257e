import { createHash } from "node:crypto";
import type { Socket } from "node:net";

/** This much of one sender's data may be on its way before it is held back. It is deep, as on a mobile network. */
const BUFFER_BYTES = 64 * 1024 * 1024;
const JITTER_LASTS_MS = 50;
const COMPETITOR_CYCLE_MS = 4000;

export interface LinkConditions {
  /** This is added in each direction: 50 makes a round trip of 100 ms. */
  delayMs?: number;
  /** Each direction's delay varies by up to this much either way. Nothing is reordered. */
  jitterMs?: number;
  /** This caps each direction, for all connections together. */
  bitsPerSecond?: number;
  /** Adds somebody else's TCP flow. It takes half the rate, and its queue grows to this length and halves, in a cycle. */
  competitorQueueMs?: number;
  /** Links with the same seed meet the same jitter. */
  seed?: string;
}

interface Packet {
  bytes: number;
  /** This is when it was sent while it waits for the bottleneck, and after that when it is due. */
  at: number;
  deliver(): void;
}

/** This is one direction of a network link. Connections take turns at its bottleneck, as TCP's would. */
export class Link {
  /** The sender whose turn is next comes first. */
  private readonly waiting = new Map<Socket, Packet[]>();
  private travelling: Packet[] = [];
  private freeAt = 0;
  private jitter = { slot: -1, share: 0 };
  private timer?: NodeJS.Timeout;
  private wakeAt = Infinity;
  /** The link's clock starts at 0, and stands still during a stall. */
  private origin = performance.now();
  private stalledAt?: number;

  constructor(public conditions: LinkConditions) {}

  /** Passes on what `from` sends, then its end of stream or its reset. */
  carry(from: Socket, to: Socket) {
    let buffered = 0;
    from.on("data", (chunk: Buffer) => {
      // Timers tick each millisecond, so smaller packets would arrive no more smoothly.
      const packetBytes = Math.max(1500, Math.floor(2 * this.bytesPerMs));
      buffered += chunk.length;
      if (buffered >= BUFFER_BYTES) from.pause();
      for (let offset = 0; offset < chunk.length; offset += packetBytes) {
        const packet = chunk.subarray(offset, offset + packetBytes);
        const release = () => {
          buffered -= packet.length;
          if (buffered < BUFFER_BYTES) from.resume();
        };
        this.send(from, packet.length, () => to.write(packet, release));
      }
    });
    from.on("end", () => this.send(from, 0, () => to.end()));
    from.on("error", () => this.send(from, 0, () => to.destroy()));
  }

  stall() {
    this.stalledAt = this.now;
  }

  restore() {
    this.origin = performance.now() - this.now;
    this.stalledAt = undefined;
    this.advance();
  }

  /** Loses everything that is on its way. */
  clear() {
    this.waiting.clear();
    this.travelling = [];
    this.freeAt = 0;
    this.advance();
  }

  private get now() {
    return this.stalledAt ?? performance.now() - this.origin;
  }

  private get bytesPerMs() {
    const { bitsPerSecond = Infinity, competitorQueueMs } = this.conditions;
    return bitsPerSecond / 8000 / (competitorQueueMs ? 2 : 1);
  }

  private send(from: Socket, bytes: number, deliver: () => void) {
    if (!this.waiting.has(from)) this.waiting.set(from, []);
    this.waiting.get(from)!.push({ bytes, at: this.now, deliver });
    this.advance();
  }

  private advance() {
    if (this.stalledAt !== undefined) return;
    const { now } = this;
    for (const [from, packets] of this.waiting) {
      if (this.freeAt > now) break;
      const packet = packets.shift()!;
      this.waiting.delete(from);
      if (packets.length > 0) this.waiting.set(from, packets);
      this.freeAt = Math.max(this.freeAt, packet.at) + packet.bytes / this.bytesPerMs;
      this.travelling.push({ ...packet, at: this.freeAt + this.delayAt(this.freeAt) });
    }
    while (this.travelling[0]?.at <= now) this.travelling.shift()!.deliver();

    const wakeAt = Math.min(this.travelling[0]?.at ?? Infinity, this.waiting.size > 0 ? this.freeAt : Infinity);
    if (wakeAt === this.wakeAt) return;
    clearTimeout(this.timer);
    this.wakeAt = wakeAt;
    if (wakeAt === Infinity) return;
    this.timer = setTimeout(() => {
      this.wakeAt = Infinity;
      this.advance();
    }, wakeAt - now);
  }

  private delayAt(time: number) {
    const { delayMs = 0, jitterMs = 0, competitorQueueMs = 0, seed } = this.conditions;
    const slot = Math.floor(time / JITTER_LASTS_MS);
    if (slot !== this.jitter.slot) {
      this.jitter = { slot, share: createHash("sha256").update(`${seed} ${slot}`).digest().readInt16BE() / 2 ** 15 };
    }
    return delayMs + jitterMs * this.jitter.share + (competitorQueueMs * (1 + ((time / COMPETITOR_CYCLE_MS) % 1))) / 2;
  }
}
