/** A plain copy has at least this much on its way, which a change to compression throws away. */
const LEAST_IN_FLIGHT_BYTES = 256 * 1024;
export const LEAST_FILE_BYTES = 2 * LEAST_IN_FLIGHT_BYTES;
/** A sample has to shrink to this share of its size. */
export const MOST_RATIO = 0.7;
/** Changing over takes up to six round trips, and has to save more than that. */
const LEAST_SAVED_TRIPS = 8;
/** For this many round trips a copy is still gathering speed, and is credited with `STARTING_BYTES_PER_TRIP`. */
const STARTING_TRIPS = 3;
const STARTING_BYTES_PER_TRIP = 1024 * 1024;
/** A link of this many bytes a millisecond may outrun the server's gzip. */
const FAST_RATE = 30_000;

/** This is what a plain copy has shown so far. `tripMs` is how long its first bytes took. */
export interface PlainCopy {
  movedBytes: number;
  remainingBytes: number;
  elapsedMs: number;
  tripMs: number;
}

/** Tells whether to compress the rest of a file that shrinks to `ratio` of its size. */
export function compressionPays(copy: PlainCopy, ratio: number): boolean {
  const { movedBytes, remainingBytes, elapsedMs, tripMs } = copy;
  const measured = movedBytes / elapsedMs;
  if (ratio > MOST_RATIO || !(measured < FAST_RATE)) return false;

  const isStarting = elapsedMs < STARTING_TRIPS * tripMs;
  const rate = isStarting ? Math.max(measured, STARTING_BYTES_PER_TRIP / tripMs) : measured;
  // At full speed a second's worth is on its way as well.
  const inFlight = LEAST_IN_FLIGHT_BYTES + (isStarting ? 0 : measured * 1000);
  const savedMs = (remainingBytes * (1 - ratio) - inFlight) / rate;
  return savedMs >= LEAST_SAVED_TRIPS * tripMs;
}

/** A compressed copy starts with this many seconds in hand, and can save up no more than the second figure. */
const FIRST_LEAD_SECONDS = 15;
const MOST_LEAD_SECONDS = 45;
/** The ratio is judged anew after this much of the stream. */
const JUDGED_STREAM_BYTES = 8 * 1024 * 1024;
const USELESS_RATIO = 0.95;

export interface StreamTotals {
  fileBytes: number;
  streamedBytes: number;
}

/** Notices that compression has stopped paying: the server is too slow or stuck, or the file no longer shrinks. */
export class StreamWatch {
  private leadSeconds = FIRST_LEAD_SECONDS;
  private fileBytes = 0;
  private judged: StreamTotals = { fileBytes: 0, streamedBytes: 0 };

  constructor(private readonly plain: PlainCopy) {}

  /** Call this after each second in which the link was up. */
  stillPays(totals: StreamTotals): boolean {
    const plainBytesPerSecond = (1000 * this.plain.movedBytes) / this.plain.elapsedMs;
    const gainedSeconds = (totals.fileBytes - this.fileBytes) / plainBytesPerSecond - 1;
    this.leadSeconds = Math.min(this.leadSeconds + gainedSeconds, MOST_LEAD_SECONDS);
    this.fileBytes = totals.fileBytes;

    const streamed = totals.streamedBytes - this.judged.streamedBytes;
    if (streamed >= JUDGED_STREAM_BYTES) {
      if (streamed > USELESS_RATIO * (totals.fileBytes - this.judged.fileBytes)) return false;
      this.judged = totals;
    }
    return this.leadSeconds > 0;
  }
}
