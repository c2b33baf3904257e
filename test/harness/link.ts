import type { Socket } from "node:net";

/** What one sender may have on its way before it is held back. It is deep, as on a mobile network. */
const BUFFER_BYTES = 64 * 1024 * 1024;

interface Packet {
  dueAt: number;
  deliver(): void;
}

/** One direction of a network link: a single queue, shared by every connection that crosses it. */
export class Link {
  private queue: Packet[] = [];
  private freeAt = 0;
  private timer?: NodeJS.Timeout;
  private stalledAt?: number;
  private readonly bytesPerMs: number;

  constructor(
    private readonly delayMs: number,
    bitsPerSecond: number,
  ) {
    this.bytesPerMs = bitsPerSecond / 8000;
  }

  /** Passes on what `from` sends, then its end of stream or its reset. */
  carry(from: Socket, to: Socket) {
    // Timers tick each millisecond, so smaller packets would arrive no more smoothly.
    const packetBytes = Math.max(1500, Math.floor(this.bytesPerMs));
    let buffered = 0;
    from.on("data", (chunk: Buffer) => {
      buffered += chunk.length;
      if (buffered >= BUFFER_BYTES) from.pause();
      for (let offset = 0; offset < chunk.length; offset += packetBytes) {
        const packet = chunk.subarray(offset, offset + packetBytes);
        const release = () => {
          buffered -= packet.length;
          if (buffered < BUFFER_BYTES) from.resume();
        };
        this.send(packet.length, () => to.write(packet, release));
      }
    });
    from.on("end", () => this.send(0, () => to.end()));
    from.on("error", () => this.send(0, () => to.destroy()));
  }

  stall() {
    this.stalledAt ??= performance.now();
  }

  restore() {
    const lostMs = this.stalledAt === undefined ? 0 : performance.now() - this.stalledAt;
    this.stalledAt = undefined;
    this.freeAt += lostMs;
    for (const packet of this.queue) packet.dueAt += lostMs;
    this.deliverDue();
  }

  /** Loses everything that is on its way. */
  clear() {
    this.queue = [];
    this.freeAt = 0;
    this.deliverDue();
  }

  private send(bytes: number, deliver: () => void) {
    this.freeAt = Math.max(this.freeAt, this.stalledAt ?? performance.now()) + bytes / this.bytesPerMs;
    this.queue.push({ dueAt: this.freeAt + this.delayMs, deliver });
    if (!this.timer) this.deliverDue();
  }

  private deliverDue() {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.stalledAt !== undefined) return;

    const now = performance.now();
    const early = this.queue.findIndex((packet) => packet.dueAt > now);
    for (const packet of this.queue.splice(0, early < 0 ? Infinity : early)) packet.deliver();
    const next = this.queue[0];
    if (next) this.timer = setTimeout(() => this.deliverDue(), next.dueAt - now);
  }
}
